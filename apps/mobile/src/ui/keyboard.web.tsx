// A browser keeps the caret in view by itself.
export { ScrollView as KeyboardScrollView, View as KeyboardFooter } from 'react-native';

export function useKeyboardHeight(): number {
  return 0;
}
