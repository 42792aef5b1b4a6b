import { useState } from 'react';
import { ConfirmSheet } from './confirm-sheet';
import { Sheet } from './sheet';
import type { SheetProps } from './sheet-header';

/**
 * A Sheet that asks before closing while `hasText`. The question unmounts `children`, so the
 * caller holds the form's state.
 */
export function FormSheet({ hasText, onClose, ...sheet }: SheetProps & { hasText: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) {
    return <Sheet {...sheet} onClose={hasText ? () => setIsConfirming(true) : onClose} />;
  }
  return (
    <ConfirmSheet
      title="Leave without sending?"
      message="What you wrote will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep writing"
      onConfirm={onClose}
      onClose={() => setIsConfirming(false)}
    />
  );
}
