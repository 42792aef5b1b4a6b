import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SheetTextInput } from '../../src/ui/sheet-text-input';

function NoteSheet({ value }) {
  return (
    <BottomSheet>
      <SheetTextInput aria-label="Note" value={value} />
    </BottomSheet>
  );
}

test('a keystroke stays in the input while the new value is still on its way', () => {
  render(<NoteSheet value="Dea" />);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Dear');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Dear');
});

test('a changed value replaces the typed text', () => {
  render(<NoteSheet value="Dea" />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Dear');

  screen.rerender(<NoteSheet value="" />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
