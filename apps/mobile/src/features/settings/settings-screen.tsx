import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { useOwnMember } from '../accounts/use-me';
import { MemberHeading } from '../members/member-heading';
import { SignOutSheet } from './sign-out-sheet';

export function SettingsScreen() {
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <MemberHeading member={useOwnMember()} />
        <RowGroup>
          <ListRow
            label="Edit profile"
            glyph={PenLine}
            onPress={() => router.push('/settings/profile')}
          />
          <ListRow label="Sign out" glyph={LogOut} onPress={() => setIsSigningOut(true)} />
        </RowGroup>
      </ScreenBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
