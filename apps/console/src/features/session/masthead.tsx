import { useMutation } from '@tanstack/react-query';
import { NavLink } from 'react-router';
import { callApi } from '../../api/call-api';
import { endSession } from '../../api/query-client';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { ShortcutsCheckbox } from '../../ui/shortcuts';

export function Masthead({ email }: { email: string }) {
  const signOut = useMutation({
    mutationFn: () => callApi('signOutStaff', {}),
    onSuccess: () => endSession('signed_out'),
  });
  return (
    <header className="masthead airmail">
      <p className="name">
        Pen Pal Letter <span className="postmark">Moderation</span>
      </p>
      <nav aria-label="Console">
        <NavLink to="/" end>
          Queue
        </NavLink>
        <NavLink to="/members">Members</NavLink>
        <NavLink to="/audit-log">Audit log</NavLink>
      </nav>
      <div className="row">
        <ShortcutsCheckbox />
        <span className="muted wide-only">{email}</span>
        <Button isBusy={signOut.isPending} onClick={() => signOut.mutate()}>
          Sign out
        </Button>
      </div>
      <ErrorMessage error={signOut.error} />
    </header>
  );
}
