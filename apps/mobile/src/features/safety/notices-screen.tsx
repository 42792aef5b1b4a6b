import type { MemberNotice } from '@penpal/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { formatDate } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { PagedList } from '../../ui/list';
import { MemberText } from '../../ui/member-text';
import { Notice } from '../../ui/notice';
import { Screen, ScreenHeader } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { PolicyLinks } from '../accounts/policy-links';
import { AppealSheet } from './appeal-sheet';
import { describeNoticeReason, wordingByNoticeKind } from './notice-wording';
import { useNotices } from './use-notices';

const messagesByAppealState = {
  pending: 'Your appeal is with a moderator. Their answer will show here.',
  rejected: 'A moderator read your appeal and kept the decision.',
};

function NoticeCard({ notice, onAppeal }: { notice: MemberNotice; onAppeal: () => void }) {
  const { title, effect } = wordingByNoticeKind[notice.kind];
  return (
    <Card>
      <Text variant="postmark" color="pencil">
        {formatDate(notice.createdAt)}
      </Text>
      <Heading>{title}</Heading>
      {notice.postText !== null && (
        <MemberText text={`“${notice.postText.trim()}”`} numberOfLines={4} />
      )}
      <Text>{effect}</Text>
      <Text color="pencil">{describeNoticeReason(notice)}</Text>
      {notice.appealState === 'available' ? (
        <Button label="Appeal" variant="secondary" onPress={onAppeal} />
      ) : (
        <Notice message={messagesByAppealState[notice.appealState]} />
      )}
    </Card>
  );
}

export function NoticesScreen() {
  const { query } = useNotices();
  const [appealedNoticeId, setAppealedNoticeId] = useState<string | null>(null);
  return (
    <Screen>
      <ScreenHeader title="Account notices" backHref="/settings" />
      <PagedList
        query={query}
        estimatedItemSize={280}
        renderItem={(notice) => (
          <NoticeCard notice={notice} onAppeal={() => setAppealedNoticeId(notice.id)} />
        )}
        emptyState={
          <EmptyState
            glyph={ShieldCheck}
            title="All is well"
            message="Nothing on your account is restricted."
          />
        }
        footer={<PolicyLinks />}
      />
      {appealedNoticeId !== null && (
        <AppealSheet noticeId={appealedNoticeId} onClose={() => setAppealedNoticeId(null)} />
      )}
    </Screen>
  );
}
