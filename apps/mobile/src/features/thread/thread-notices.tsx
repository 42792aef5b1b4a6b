import type { Connection } from '@penpal/contract';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Button } from '../../ui/button';
import { formatDay } from '../../ui/dates';
import { Column, Row } from '../../ui/layout';
import { ErrorNotice, Notice } from '../../ui/notice';
import { space } from '../../ui/theme';
import { paceDescriptions } from '../letters/paces';
import { useConnectionChange } from '../letters/use-connection-change';
import { farewellNotes } from './farewell-sheet';

function PaceProposal({ connection }: { connection: Connection }) {
  const { id, member, paceProposal } = connection;
  const choosePace = useConnectionChange('choosePace');
  if (!paceProposal || !connection.actions.includes('change_pace')) return null;

  const { isMine, pace } = paceProposal;
  return (
    <Notice
      glyph={Hourglass}
      message={`${isMine ? 'You' : member.displayName} proposed that your letters travel ${paceDescriptions[pace].phrase}.`}
    >
      <Row gap="sm" isWrapping>
        {!isMine && <Button label="Agree" onPress={() => choosePace.mutate({ id, pace })} />}
        <Button
          label={isMine ? 'Take it back' : 'Keep our pace'}
          variant="secondary"
          onPress={() => choosePace.mutate({ id, pace: connection.pace })}
        />
      </Row>
      <ErrorNotice error={choosePace.error} />
    </Notice>
  );
}

export function ThreadNotices({ connection }: { connection: Connection }) {
  const { member, farewell, awayUntil } = connection;
  return (
    <Column style={{ marginBottom: space.sm }}>
      {connection.hasScamWarning && (
        <Notice
          tone="warning"
          message="We suspended this account for scamming. Don't send money or personal details, here or anywhere else. If you already have, tell your bank."
        />
      )}
      {farewell?.noteId && (
        <Notice
          glyph={Hand}
          message={`${farewell.isMine ? 'You' : member.displayName} said farewell: “${farewellNotes[farewell.noteId]}”`}
        />
      )}
      {awayUntil !== null && (
        <Notice message={`${member.displayName} is away until ${formatDay(awayUntil)}.`} />
      )}
      <PaceProposal connection={connection} />
    </Column>
  );
}
