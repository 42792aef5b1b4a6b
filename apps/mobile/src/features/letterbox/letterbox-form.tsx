import { ageBands, type Letterbox } from '@penpal/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { getLanguageName } from '../../ui/catalogue-names';
import { Chip, ChipGroup } from '../../ui/chip';
import { formatDay } from '../../ui/dates';
import { Field } from '../../ui/field';
import { Card, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup, SwitchRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useOwnMember } from '../accounts/use-own-member';
import { AwaySheet } from './away-sheet';

const requestCaps = [null, 1, 3, 5, 10];
const ageBandOptions = ageBands.map((id) => ({
  id,
  name: id.replace('-plus', ' and over').replace('-', '–'),
}));

export function LetterboxForm({
  letterbox,
  onChange,
}: {
  letterbox: Letterbox;
  onChange: (changes: Partial<Letterbox>) => void;
}) {
  const { languages } = useOwnMember();
  const [isChoosingReturnDate, setIsChoosingReturnDate] = useState(false);
  const { awayUntil } = letterbox;
  return (
    <>
      <Section title="New requests">
        <Text color="pencil">
          Anyone you leave out sees only “Not taking new letters”, never the reason. Your pen pals
          can always write.
        </Text>
        <RowGroup>
          <SwitchRow
            label="Pause new requests"
            isOn={letterbox.isRequestsPaused}
            onChange={(isRequestsPaused) => onChange({ isRequestsPaused })}
          />
          <SwitchRow
            label="I'm away"
            detail={
              awayUntil
                ? `Until ${formatDay(awayUntil)}`
                : 'Tell your pen pals when you will be back.'
            }
            isOn={awayUntil !== null}
            onChange={(isAway) =>
              isAway ? setIsChoosingReturnDate(true) : onChange({ awayUntil: null })
            }
          />
          <SwitchRow
            label="Only people who share a language"
            detail={
              languages.map(getLanguageName).join(', ') ||
              'First add your languages to your profile.'
            }
            isDisabled={languages.length === 0}
            isOn={letterbox.requiresSharedLanguage && languages.length > 0}
            onChange={(requiresSharedLanguage) => onChange({ requiresSharedLanguage })}
          />
        </RowGroup>
        <Card gap="lg">
          <Field label="Most requests waiting at once">
            <Row role="radiogroup" aria-label="Most requests waiting at once" gap="sm" isWrapping>
              {requestCaps.map((requestCap) => (
                <Chip
                  key={requestCap}
                  role="radio"
                  label={String(requestCap ?? 'No limit')}
                  isSelected={requestCap === letterbox.requestCap}
                  onPress={() => onChange({ requestCap })}
                />
              ))}
            </Row>
          </Field>
          <Field label="Only these ages" hint="With none chosen, any adult can write.">
            <ChipGroup
              options={ageBandOptions}
              selectedIds={letterbox.acceptedAgeBands}
              onChange={(acceptedAgeBands) => onChange({ acceptedAgeBands })}
            />
          </Field>
        </Card>
      </Section>

      <Section title="Your profile">
        <RowGroup>
          <SwitchRow
            label="Show my photo to pen pals only"
            detail="Everyone else sees your monogram."
            isOn={letterbox.isPhotoForPenPalsOnly}
            onChange={(isPhotoForPenPalsOnly) => onChange({ isPhotoForPenPalsOnly })}
          />
          <ListRow
            label="Help people write to you"
            detail="Languages, letter length, reply rhythm and a first question."
            onPress={() => router.push('/settings/profile')}
          />
        </RowGroup>
      </Section>

      {isChoosingReturnDate && (
        <AwaySheet
          onConfirm={(returnDate) => {
            setIsChoosingReturnDate(false);
            onChange({ awayUntil: returnDate });
          }}
          onClose={() => setIsChoosingReturnDate(false)}
        />
      )}
    </>
  );
}
