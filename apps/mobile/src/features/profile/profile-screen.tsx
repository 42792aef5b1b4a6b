import type { MemberProfile } from '@penpal/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { describeRefusal } from '../../api/error-messages';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { useOwnMember } from '../accounts/use-me';
import { ProfileCard } from '../members/profile-card';

function ProfileAction({ profile }: { profile: MemberProfile }) {
  const { connection, writingRefusal, waitUntil } = profile;
  if (profile.id === useOwnMember().id) {
    return (
      <Button
        label="Edit profile"
        variant="secondary"
        onPress={() => router.push('/settings/profile')}
      />
    );
  }
  if (connection) {
    const label = connection.state === 'accepted' ? 'Read your letters' : 'See the request';
    return (
      <Button
        label={label}
        variant="secondary"
        onPress={() => router.push(`/letters/${connection.id}`)}
      />
    );
  }
  if (writingRefusal)
    return (
      <Notice message={describeRefusal(writingRefusal, { retryAt: waitUntil ?? undefined })} />
    );
  return (
    <Button
      label="Write a letter"
      glyph={Feather}
      onPress={() => router.push(`/write/${profile.id}`)}
    />
  );
}

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getMember', { id });
  const profile = query.data;
  return (
    <Screen>
      <ScreenHeader title="Profile" backHref="/picks" />
      <ScreenBody>
        {profile ? <ProfileCard profile={profile} /> : <QueryPlaceholder query={query} />}
      </ScreenBody>
      {profile && (
        <ScreenFooter>
          <ProfileAction profile={profile} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
