import { interestGroups } from '@penpal/contract';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button';
import { getInterestName } from '../../ui/catalogue-names';
import { Chip } from '../../ui/chip';
import { Column, Row, Section } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { layoutStyles, space } from '../../ui/theme';
import { useOwnMember } from '../accounts/use-own-member';

interface InterestFilterProps {
  /** Undefined for all posts. */
  selectedId: string | undefined;
  onChange: (selectedId: string | undefined) => void;
}

const styles = StyleSheet.create({ bar: { paddingTop: space.sm, paddingBottom: space.md } });

function InterestChips({ ids, selectedId, onChange }: InterestFilterProps & { ids: string[] }) {
  return ids.map((id) => (
    <Chip
      key={id}
      role="radio"
      label={getInterestName(id)}
      isSelected={id === selectedId}
      onPress={() => onChange(id)}
    />
  ));
}

/** The member's own interests are one tap away. A sheet holds all the others. */
export function InterestFilter({ selectedId, onChange }: InterestFilterProps) {
  const ownInterestIds = useOwnMember().interests;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [idFromSheet, setIdFromSheet] = useState<string>();
  const chipIds = idFromSheet ? [...new Set([idFromSheet, ...ownInterestIds])] : ownInterestIds;

  function selectFromSheet(id: string | undefined) {
    setIdFromSheet(id);
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <Row gap="xs" style={[layoutStyles.content, styles.bar]}>
      {/* The key scrolls back to the start, where the choice from the sheet appears. */}
      <ScrollView key={idFromSheet} horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" role="radiogroup" aria-label="Interest">
          <Chip
            role="radio"
            label="All"
            isSelected={selectedId === undefined}
            onPress={() => onChange(undefined)}
          />
          <InterestChips ids={chipIds} selectedId={selectedId} onChange={onChange} />
        </Row>
      </ScrollView>
      <IconButton label="More interests" glyph={ListFilter} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Show posts about" onClose={() => setIsSheetOpen(false)}>
          <Column gap="lg" role="radiogroup" aria-label="Interest">
            {interestGroups.map((group) => (
              <Section key={group.name} title={group.name}>
                <Row gap="sm" isWrapping>
                  <InterestChips
                    ids={group.interests.map((interest) => interest.id)}
                    selectedId={selectedId}
                    onChange={selectFromSheet}
                  />
                </Row>
              </Section>
            ))}
          </Column>
        </Sheet>
      )}
    </Row>
  );
}
