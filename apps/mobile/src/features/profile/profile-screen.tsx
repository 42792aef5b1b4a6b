import { isRefusal, type MemberProfile } from '@penpal/contract';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Luggage from 'lucide-react-native/icons/luggage';
import { useApiPages, useApiQuery } from '../../api/queries';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/dates';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { goBack, Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';
import { ProfileCard } from '../members/profile-card';
import { openSafetySheet } from '../safety/safety-sheet-host';
import { PostList } from '../square/post-list';
import { ProfileAction } from './profile-action';

const backHref = '/picks';

function leaveProfile() {
  goBack(backHref);
}

function ProfileSummary({ profile }: { profile: MemberProfile }) {
  return (
    <Column>
      {profile.awayUntil !== null && (
        <Notice glyph={Luggage} message={`Away until ${formatDay(profile.awayUntil)}.`} />
      )}
      <ProfileCard profile={profile} />
      <Heading variant="postmark" color="pencil" style={{ marginVertical: space.md }}>
        Posts
      </Heading>
    </Column>
  );
}

export function ProfileScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const ownId = useOwnMember().id;
  const queryOptions = { enabled: useIsFocused() };
  const profileQuery = useApiQuery('getMember', { id }, queryOptions);
  const postsQuery = useApiPages('listPosts', { authorId: id }, queryOptions);
  const profile = profileQuery.data;
  // A member who has blocked the viewer is not found, and can still be reported.
  const canReport = profile ? profile.id !== ownId : isRefusal(profileQuery.error, 'not_found');

  function reportMember() {
    openSafetySheet({
      member: profile ?? { id, displayName: 'this member' },
      target: { type: 'user', id },
      onBlocked: leaveProfile,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Profile" backHref={backHref}>
        {canReport && <Button label="Report or block" variant="quiet" onPress={reportMember} />}
      </ScreenHeader>
      {profile ? (
        <>
          <PostList
            query={postsQuery}
            isOnProfile
            header={<ProfileSummary profile={profile} />}
            emptyState={<Text color="pencil">Nothing pinned up in the Square yet.</Text>}
            onAuthorBlocked={leaveProfile}
          />
          <ScreenFooter>
            <ProfileAction profile={profile} />
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          <QueryPlaceholder query={profileQuery} />
        </ScreenBody>
      )}
    </Screen>
  );
}
