import { limits, type Connection } from '@penpal/contract';
import { useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { useConnectionChange } from './use-connection-change';

const cooldownMs = 500;
const useIsCoolingDown = create(() => false);

/** The next request moves under the finger, where a double tap would answer it too. */
function finishAnswer(toastMessage: string): void {
  showToast(toastMessage);
  useIsCoolingDown.setState(true);
  setTimeout(() => useIsCoolingDown.setState(false), cooldownMs);
}

/** Accept and Decline, or Withdraw, as the connection allows. */
export function RequestActions({
  connection,
  onDeclined,
  children,
}: {
  connection: Connection;
  onDeclined?: () => void;
  children?: ReactNode;
}) {
  const { id, actions, member } = connection;
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const closeSheet = () => setIsConfirmingWithdrawal(false);
  const accept = useConnectionChange('acceptRequest', () =>
    finishAnswer(`You and ${member.displayName} are now pen pals.`),
  );
  // No confirmation: the letter stays readable, and the member who declined may still write.
  const decline = useConnectionChange('declineRequest', () =>
    finishAnswer(`Declined. The letter from ${member.displayName} is kept under Closed.`),
  );
  const withdraw = useConnectionChange('withdrawRequest', closeSheet);
  const isCoolingDown = useIsCoolingDown();
  const buttonProps = {
    isDisabled: !useIsOnline() || isCoolingDown,
    style: { flexGrow: 1, flexBasis: 90 },
  };

  return (
    <>
      <ErrorNotice error={accept.error ?? decline.error} />
      <Row gap="sm" isWrapping>
        {children}
        {actions.includes('withdraw') && (
          <Button
            {...buttonProps}
            label="Withdraw request"
            variant="secondary"
            onPress={() => setIsConfirmingWithdrawal(true)}
          />
        )}
        {actions.includes('decline') && (
          <Button
            {...buttonProps}
            label="Decline"
            variant="secondary"
            isBusy={decline.isPending}
            onPress={() => decline.mutate({ id }, { onSuccess: onDeclined })}
          />
        )}
        {actions.includes('accept') && (
          <Button
            {...buttonProps}
            label="Accept"
            isBusy={accept.isPending}
            onPress={() => accept.mutate({ id })}
          />
        )}
      </Row>
      {isConfirmingWithdrawal && (
        <ConfirmSheet
          title="Withdraw your request?"
          message={`They can still read the letter. If you withdraw from the same person twice in ${limits.requestWaitDays} days, you must wait that long to write again.`}
          confirmLabel="Withdraw"
          mutation={withdraw}
          onConfirm={() => withdraw.mutate({ id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
