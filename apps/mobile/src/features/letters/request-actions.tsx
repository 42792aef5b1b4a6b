import { limits, type Connection } from '@penpal/contract';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Row } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { useConnectionChange } from './use-connection-change';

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
    showToast(`You and ${member.displayName} are now pen pals.`),
  );
  // No confirmation: the letter stays readable, and the member who declined may still write.
  const decline = useConnectionChange('declineRequest', () =>
    showToast('Declined. The letter is kept under Closed.'),
  );
  const withdraw = useConnectionChange('withdrawRequest', closeSheet);
  const buttonProps = { isDisabled: !useIsOnline(), style: { flexGrow: 1, flexBasis: 90 } };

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
