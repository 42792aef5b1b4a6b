import { useMutation } from '@tanstack/react-query';
import { Link, useLocation, useNavigate } from 'react-router';
import { callApi } from '../../api/call-api';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { EntryLayout } from './entry-layout';

/** Spends the link only on a press, because mail scanners open links. */
export function SignInLinkPage() {
  const navigate = useNavigate();
  const token = useLocation().hash.slice(1);
  const signIn = useMutation({
    mutationFn: () => callApi('signInStaffWithLink', { token, tokenDelivery: 'cookie' }),
    onSuccess: () => navigate('/', { replace: true }),
  });
  return (
    <EntryLayout title="Staff sign-in">
      <Button className="primary" isBusy={signIn.isPending} onClick={() => signIn.mutate()}>
        Sign in to the console
      </Button>
      <ErrorMessage error={signIn.error} />
      {signIn.error && <Link to="/">Ask for a new code</Link>}
    </EntryLayout>
  );
}
