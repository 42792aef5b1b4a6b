import type { MemberProfile } from '@penpal/contract';
import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useOwnMember } from '../accounts/use-own-member';

/** The profile's main action, or the reason why there is none. */
export function ProfileAction({ profile }: { profile: MemberProfile }) {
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
