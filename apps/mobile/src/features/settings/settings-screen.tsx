import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Mailbox from 'lucide-react-native/icons/mailbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Card, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Screen, ScreenBody, ScreenHeader } from '../../ui/screen';
import { Touchable } from '../../ui/touchable';
import { useOwnMember } from '../accounts/use-own-member';
import { DownloadDataRow } from '../export/download-data-row';
import { IdeasConsentRow } from '../ideas/ideas-consent-row';
import { MemberHeading } from '../members/member-heading';
import { SubscriptionRows } from '../premium/subscription-rows';
import { NotificationsRow } from '../push/notifications-row';
import { RestrictionNotice } from '../safety/restriction-notice';
import { useNotices } from '../safety/use-notices';
import { AboutRows } from './about-rows';
import { DeleteAccountSheet } from './delete-account-sheet';
import { SignOutSheet } from './sign-out-sheet';

function OwnProfileLink() {
  const member = useOwnMember();
  return (
    <Touchable role="link" onPress={() => router.push(`/members/${member.id}`)}>
      <Card>
        <MemberHeading member={member} stampWidth={60} detail="See your profile and posts">
          <Icon glyph={ChevronRight} color="outline" size={18} />
        </MemberHeading>
      </Card>
    </Touchable>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

export function SettingsScreen() {
  const { notices } = useNotices();
  const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <RestrictionNotice />
      <ScreenBody>
        <OwnProfileLink />
        <SettingsGroup title="You and your letters">
          <ListRow
            label="Edit profile"
            glyph={PenLine}
            onPress={() => router.push('/settings/profile')}
          />
          <ListRow
            label="Letterbox"
            detail="Who can write to you, and when"
            glyph={Mailbox}
            onPress={() => router.push('/settings/letterbox')}
          />
          <NotificationsRow />
        </SettingsGroup>
        <SettingsGroup title="Subscription">
          <SubscriptionRows />
        </SettingsGroup>
        <SettingsGroup title="Privacy and safety">
          <ListRow
            label="Blocked members"
            glyph={Ban}
            onPress={() => router.push('/settings/blocked')}
          />
          <ListRow
            label="Report a hidden letter"
            glyph={Flag}
            onPress={() => router.push('/settings/hidden-letters')}
          />
          {notices.length > 0 && (
            <ListRow
              label="Account notices"
              glyph={ShieldAlert}
              onPress={() => router.push('/settings/notices')}
            />
          )}
          <IdeasConsentRow />
        </SettingsGroup>
        <SettingsGroup title="About">
          <AboutRows />
        </SettingsGroup>
        <SettingsGroup title="Account">
          <DownloadDataRow />
          <ListRow label="Sign out" glyph={LogOut} onPress={() => setOpenSheet('sign-out')} />
          <ListRow
            label="Delete account"
            glyph={Trash}
            isDanger
            onPress={() => setOpenSheet('delete')}
          />
        </SettingsGroup>
      </ScreenBody>
      {openSheet === 'sign-out' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
