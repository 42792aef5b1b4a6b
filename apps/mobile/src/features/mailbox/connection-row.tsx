import type { Connection, MailboxSegment } from '@penpal/contract';
import { Badge } from '../../ui/badge';
import { Tag } from '../../ui/chip';
import { formatDay, formatTimeAgo } from '../../ui/dates';
import { Card, Column, Row } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DraftLine } from '../drafts/draft-line';
import { describeStatus } from '../letters/connection-status';
import { LetterLabelList } from '../letters/letter-labels';
import { RequestActions } from '../letters/request-actions';
import { LetterSafetyButton } from '../letters/safety-button';
import { MemberHeading } from '../members/member-heading';
import { Envelope } from '../styles/envelope';

function LastLetterLine({
  connection: { lastLetter, unreadCount, state, acceptedAt },
}: {
  connection: Connection;
}) {
  if (!lastLetter) return null;
  // A request shows its start, so that its recipient can decide from the list.
  if (lastLetter.preview !== null && (unreadCount === 0 || acceptedAt === null)) {
    return (
      <MemberText
        text={lastLetter.preview}
        color="pencil"
        numberOfLines={state === 'pending' ? 3 : 2}
      />
    );
  }
  const unreadNote =
    unreadCount === 1 ? 'A sealed letter is waiting' : `${unreadCount} sealed letters are waiting`;
  return (
    <Row>
      <Envelope envelopeId={lastLetter.envelopeId} width={52} />
      <Text variant="label" style={layoutStyles.fill}>
        {unreadCount > 0 ? unreadNote : `Arrives ${formatDay(lastLetter.arrivesAt)}`}
      </Text>
    </Row>
  );
}

interface ConnectionRowProps {
  connection: Connection;
  segment: MailboxSegment;
  isSelected: boolean;
  onPress: () => void;
}

export function ConnectionRow({ connection, segment, isSelected, onPress }: ConnectionRowProps) {
  const { member, lastLetter } = connection;
  const colors = useColors();

  const isStatusShown = segment === 'sent' || connection.endedAt !== null;
  return (
    <Card style={isSelected && { boxShadow: `0 0 0 2px ${colors.wax}` }}>
      <Touchable role="link" onPress={onPress}>
        <Column>
          <MemberHeading
            member={member}
            detail={`${lastLetter?.isMine ? 'You' : 'They'} wrote ${formatTimeAgo(connection.lastLetterAt)}`}
          >
            {connection.acceptedAt !== null && <Badge count={connection.unreadCount} />}
          </MemberHeading>
          {isStatusShown && (
            <Row>
              <Tag {...describeStatus(connection)} />
            </Row>
          )}
          <LastLetterLine connection={connection} />
          <DraftLine recipientId={member.id} />
        </Column>
      </Touchable>
      {segment === 'requests' && lastLetter && (
        <LetterLabelList letter={lastLetter} sender={member} />
      )}
      {segment === 'requests' && (
        <RequestActions connection={connection}>
          {lastLetter && <LetterSafetyButton letterId={lastLetter.id} sender={member} />}
        </RequestActions>
      )}
    </Card>
  );
}
