import { useRef } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { directionStyles, MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { splitByDirection } from '../../ui/text-direction';
import { useColors } from '../../ui/theme';

/** A search match in a letter, as offsets in its body. */
export interface Passage {
  start: number;
  end: number;
  /** Receives a View whose bottom edge is the line of the match, once it is laid out. */
  onLayout: (marker: View) => void;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});

/** A letter's body with `passage` highlighted. */
export function PassageText({
  body,
  passage,
  style,
}: {
  body: string;
  passage: Passage;
  style: TextStyle;
}) {
  const colors = useColors();
  const markerRef = useRef<View>(null);
  return (
    <View>
      {splitByDirection(body).map(({ text, offset, direction }) => {
        const start = Math.max(0, passage.start - offset);
        const end = Math.max(0, passage.end - offset);
        return (
          <Text key={offset} selectable style={[directionStyles[direction], style]}>
            {text.slice(0, start)}
            <Text style={[style, { color: colors.ink, backgroundColor: colors.highlight }]}>
              {text.slice(start, end)}
            </Text>
            {text.slice(end)}
          </Text>
        );
      })}
      {/* Nested text cannot be measured on a phone, so an invisible copy ends at the match. */}
      <View
        ref={markerRef}
        aria-hidden
        style={styles.marker}
        onLayout={() => markerRef.current && passage.onLayout(markerRef.current)}
      >
        <MemberText text={body.slice(0, passage.start + 1)} selectable={false} style={style} />
      </View>
    </View>
  );
}
