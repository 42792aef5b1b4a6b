import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * A sheet's content gets new props one render late, through a portal. A plain controlled input
 * would undo each keystroke for that render, which moves the caret and ends IME composition.
 */
export function SheetTextInput({ value, onChangeText, ...props }: TextInputProps) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(newText: string) {
    setText(newText);
    onChangeText?.(newText);
  }

  return <BottomSheetTextInput {...props} value={text} onChangeText={changeText} />;
}
