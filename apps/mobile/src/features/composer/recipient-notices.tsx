import { describeRefusal } from '../../api/error-messages';
import { formatDay } from '../../ui/dates';
import { Section } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Notice } from '../../ui/notice';
import { fonts } from '../../ui/theme';
import { paceDescriptions } from '../letters/paces';
import type { Recipient } from './use-recipient';

/** What the writer should know about the recipient before starting. */
export function RecipientNotices({ recipient }: { recipient: Recipient }) {
  const {
    member,
    writingRefusal,
    waitUntil,
    awayUntil,
    pace = 'at-once',
    firstLetterQuestion,
  } = recipient;
  return (
    <>
      {writingRefusal && (
        <Notice
          tone="warning"
          message={describeRefusal(writingRefusal, { retryAt: waitUntil ?? undefined })}
        />
      )}
      {awayUntil !== null && (
        <Notice message={`${member.displayName} is away until ${formatDay(awayUntil)}.`} />
      )}
      {pace !== 'at-once' && (
        <Notice
          message={`As you agreed, this letter will travel ${paceDescriptions[pace].phrase}.`}
        />
      )}
      {firstLetterQuestion !== '' && !writingRefusal && (
        <Section title={`${member.displayName} asks`}>
          <MemberText text={firstLetterQuestion} style={{ fontFamily: fonts.letterItalic }} />
        </Section>
      )}
    </>
  );
}
