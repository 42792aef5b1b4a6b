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
  children,
}: {
  connection: Connection;
  children?: ReactNode;
}) {
  const { id, actions, member } = connection;
  const [actionToConfirm, setActionToConfirm] = useState<'decline' | 'withdraw' | null>(null);
  const closeSheet = () => setActionToConfirm(null);
  const accept = useConnectionChange('acceptRequest', () =>
    showToast(`You and ${member.displayName} are now pen pals.`),
  );
  const decline = useConnectionChange('declineRequest', closeSheet);
  const withdraw = useConnectionChange('withdrawRequest', closeSheet);
  const buttonProps = { isDisabled: !useIsOnline(), style: { flexGrow: 1, flexBasis: 90 } };

  return (
    <>
      <ErrorNotice error={accept.error} />
      <Row gap="sm" isWrapping>
        {children}
        {actions.includes('withdraw') && (
          <Button
            {...buttonProps}
            label="Withdraw request"
            variant="secondary"
            onPress={() => setActionToConfirm('withdraw')}
          />
        )}
        {actions.includes('decline') && (
          <Button
            {...buttonProps}
            label="Decline"
            variant="secondary"
            onPress={() => setActionToConfirm('decline')}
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
      {actionToConfirm === 'decline' && (
        <ConfirmSheet
          title="Decline this request?"
          message={`${member.displayName} will see that it was declined, and can't write to you for ${limits.requestWaitDays} days.`}
          confirmLabel="Decline"
          mutation={decline}
          onConfirm={() => decline.mutate({ id })}
          onClose={closeSheet}
        />
      )}
      {actionToConfirm === 'withdraw' && (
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
