import type { LengthRange } from '@penpal/contract';
import { createContext, createElement, useContext, type ComponentType, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { CharacterCounter, Field, type FieldProps } from './field';
import { createStyles, fonts, radius, space, typography, useColors } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A phone's Sheet supplies its own input component, which keeps the sheet above the keyboard. */
export const TextInputContext = createContext<ComponentType<InputProps>>(TextInput);

interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  /** Shows a character counter. */
  lengthRange?: LengthRange;
}

export const useInputStyles = createStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  text: { color: colors.ink, fontFamily: fonts.control, fontSize: typography.body.fontSize },
  multiline: { ...typography.prose, minHeight: 148, textAlignVertical: 'top' },
  invalid: { borderColor: colors.wax },
}));

export function TextField({ label, hint, error, lengthRange, style, ...props }: TextFieldProps) {
  const styles = useInputStyles();
  const input = createElement(useContext(TextInputContext), {
    'aria-label': label,
    placeholderTextColor: useColors().pencil,
    ...props,
    style: [
      styles.box,
      styles.text,
      props.multiline && styles.multiline,
      Boolean(error) && styles.invalid,
      style,
    ],
  });
  return (
    <Field label={label} hint={hint} error={error}>
      {input}
      {lengthRange && (
        <View style={{ alignSelf: 'flex-end' }}>
          <CharacterCounter text={props.value} range={lengthRange} />
        </View>
      )}
    </Field>
  );
}
