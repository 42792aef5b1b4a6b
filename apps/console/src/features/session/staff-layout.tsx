import { useQuery } from '@tanstack/react-query';
import { Outlet } from 'react-router';
import { PagePlaceholder } from '../../ui/placeholders';
import { ShortcutsProvider } from '../../ui/shortcuts';
import { Masthead } from './masthead';
import { sessionQuery } from './session-query';
import { SignInPage } from './sign-in-page';

export function StaffLayout() {
  const query = useQuery(sessionQuery);
  const session = query.data;

  if (!session) {
    return (
      <main className="entry stack">
        <PagePlaceholder title="Console" query={query} />
      </main>
    );
  }
  if (session.status !== 'signed_in') {
    return <SignInPage hasSessionExpired={session.status === 'expired'} />;
  }
  return (
    <ShortcutsProvider>
      <Masthead email={session.email} />
      <main className="stack">
        <Outlet />
      </main>
    </ShortcutsProvider>
  );
}
