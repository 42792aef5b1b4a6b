import type { ReactNode } from 'react';
import { Button } from './button';
import { Column } from './layout';
import { ErrorNotice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** The mutation that `onConfirm` starts, for its busy and error state. */
  mutation?: { isPending: boolean; error: Error | null };
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  mutation,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <ErrorNotice error={mutation?.error} />
      <Column gap="sm">
        <Button label={confirmLabel} isBusy={mutation?.isPending} onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
