import { formatDay } from '../../ui/dates';
import { Section } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { fonts } from '../../ui/theme';
import { paceDescriptions } from '../letters/paces';
import type { Recipient } from './use-recipient';

/** What the writer should know about the recipient before starting. */
export function RecipientNotices({ recipient }: { recipient: Recipient }) {
  const {
    member,
    writingRefusal,
    awayUntil,
    pace = 'at-once',
    isRequest,
    firstLetterQuestion,
  } = recipient;
  return (
    <>
      {awayUntil !== null && (
        <Notice message={`${member.displayName} is away until ${formatDay(awayUntil)}.`} />
      )}
      {pace !== 'at-once' && (
        <Notice
          message={`As you agreed, this letter will travel ${paceDescriptions[pace].phrase}.`}
        />
      )}
      {isRequest && !writingRefusal && (
        <Text variant="caption" color="pencil">
          This letter asks them to be your pen pal.
        </Text>
      )}
      {firstLetterQuestion !== '' && !writingRefusal && (
        <Section title={`${member.displayName} asks`}>
          <MemberText text={firstLetterQuestion} style={{ fontFamily: fonts.letterItalic }} />
        </Section>
      )}
    </>
  );
}
