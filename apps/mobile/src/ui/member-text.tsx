import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './text';
import { splitByDirection } from './text-direction';

export const directionStyles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});

/** A member's own words. With `numberOfLines`, an excerpt that runs the paragraphs together. */
export function MemberText({
  text,
  style,
  ...props
}: Omit<TextProps, 'children'> & { text: string }) {
  const blocks = splitByDirection(props.numberOfLines ? text.replace(/\s+/g, ' ') : text);
  return (
    <View>
      {blocks.map((block, index) => (
        <Text
          key={index}
          variant="prose"
          {...props}
          style={[directionStyles[block.direction], style]}
        >
          {block.text}
        </Text>
      ))}
    </View>
  );
}
