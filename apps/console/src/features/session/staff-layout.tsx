import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { NavLink, Outlet } from 'react-router';
import { callApi } from '../../api/call-api';
import { queryClient } from '../../api/query-client';
import { ErrorMessage, QueryPlaceholder } from '../../ui/query-placeholder';
import { ShortcutsEnabledContext } from '../../ui/shortcuts';
import { sessionQuery } from './session-query';
import { SignInPage } from './sign-in-page';

const shortcutsStorageKey = 'console/shortcuts';

function useShortcutsSetting() {
  const [isEnabled, setIsEnabled] = useState(
    () => localStorage.getItem(shortcutsStorageKey) !== 'off',
  );
  function saveSetting(isEnabled: boolean) {
    localStorage.setItem(shortcutsStorageKey, isEnabled ? 'on' : 'off');
    setIsEnabled(isEnabled);
  }
  return [isEnabled, saveSetting] as const;
}

export function StaffLayout() {
  const session = useQuery(sessionQuery);
  const [areShortcutsEnabled, saveShortcutsSetting] = useShortcutsSetting();
  const signOut = useMutation({
    mutationFn: () => callApi('signOutStaff', {}),
    onSuccess: () => queryClient.setQueryData(sessionQuery.queryKey, null),
  });

  if (session.data === null) return <SignInPage />;
  if (!session.data)
    return (
      <main>
        <QueryPlaceholder query={session} />
      </main>
    );
  return (
    <ShortcutsEnabledContext value={areShortcutsEnabled}>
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
          <label className="choice">
            <input
              type="checkbox"
              checked={areShortcutsEnabled}
              onChange={(event) => saveShortcutsSetting(event.target.checked)}
            />
            Shortcuts
          </label>
          <span className="muted wide-only">{session.data.email}</span>
          <button disabled={signOut.isPending} onClick={() => signOut.mutate()}>
            Sign out
          </button>
        </div>
      </header>
      <main className="stack">
        <ErrorMessage error={signOut.error} />
        <Outlet />
      </main>
    </ShortcutsEnabledContext>
  );
}
