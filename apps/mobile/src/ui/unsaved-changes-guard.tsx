import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from './confirm-sheet';

/** While `hasChanges`, asks before the screen is left. */
export function UnsavedChangesGuard({
  hasChanges,
  onDiscard,
}: {
  hasChanges: boolean;
  onDiscard: () => Promise<void>;
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your changes will be lost."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => void onDiscard().then(() => navigation.dispatch(blockedAction))}
      onClose={() => setBlockedAction(null)}
    />
  );
}
