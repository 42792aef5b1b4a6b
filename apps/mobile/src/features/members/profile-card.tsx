import { getCatalogueName, type Profile } from '@penpal/contract';
import { getInterestName, getLanguageName, getLifestyleTagName } from '../../ui/catalogue-names';
import { Tag } from '../../ui/chip';
import { Card, Row, Section } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { fonts } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';
import { MemberHeading } from './member-heading';
import { letterLengthOptions, replyRhythmOptions } from './writing-habits';

/** Names that the viewer shares are shown in the accent colour. */
function TagSection({
  title,
  names,
  ownNames = [],
}: {
  title: string;
  names: string[];
  ownNames?: string[];
}) {
  if (names.length === 0) return null;
  return (
    <Section title={title}>
      <Row gap="sm" isWrapping>
        {names.map((name) => (
          <Tag key={name} label={name} color={ownNames.includes(name) ? 'wax' : 'pencil'} />
        ))}
      </Row>
    </Section>
  );
}

function listWritingHabits({ letterLength, replyRhythm }: Profile): string[] {
  const habits: string[] = [];
  if (letterLength) habits.push(getCatalogueName(letterLengthOptions, letterLength));
  if (replyRhythm)
    habits.push(`Replies ${getCatalogueName(replyRhythmOptions, replyRhythm).toLowerCase()}`);
  return habits;
}

export function ProfileCard({ profile }: { profile: Profile }) {
  const viewer = useOwnMember();
  return (
    <Card gap="lg" style={{ padding: 20 }}>
      <MemberHeading member={profile} stampWidth={92} />
      {profile.bio.trim() !== '' && <MemberText variant="letter" selectable text={profile.bio} />}
      {profile.firstLetterQuestion.trim() !== '' && (
        <Section title="A question for a first letter">
          <MemberText
            text={profile.firstLetterQuestion}
            style={{ fontFamily: fonts.letterItalic }}
          />
        </Section>
      )}
      <TagSection
        title="Interests"
        names={profile.interests.map(getInterestName)}
        ownNames={viewer.interests.map(getInterestName)}
      />
      <TagSection
        title="Way of life"
        names={profile.lifestyleTags.map(getLifestyleTagName)}
        ownNames={viewer.lifestyleTags.map(getLifestyleTagName)}
      />
      <TagSection
        title="Languages"
        names={profile.languages.map(getLanguageName)}
        ownNames={viewer.languages.map(getLanguageName)}
      />
      <TagSection title="Letters" names={listWritingHabits(profile)} />
    </Card>
  );
}
