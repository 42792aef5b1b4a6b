import type { MemberSummary } from '@penpal/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useEffect, useState } from 'react';
import { useApiPages } from '../../api/queries';
import { IconButton } from '../../ui/button';
import { formatDate } from '../../ui/dates';
import { Column, Row } from '../../ui/layout';
import { QueryPlaceholder } from '../../ui/query-placeholder';
import { Text } from '../../ui/text';
import { layoutStyles, useIsWideLayout } from '../../ui/theme';
import { LetterView } from '../letters/letter-view';
import { NoteCard } from './note-card';
import { QuestionChecklist, type ChecklistProps } from './question-checklist';

export interface TheirLettersProps extends ChecklistProps {
  connectionId: string;
  penPal: MemberSummary;
}

/** The pen pal's letters, one at a time from the latest. Memoised, so that typing does not render it. */
export const TheirLetters = memo(function TheirLetters({
  connectionId,
  penPal,
  ...checklist
}: TheirLettersProps) {
  const query = useApiPages('readThread', { id: connectionId });
  const { hasNextPage, fetchNextPage, data } = query;
  const isWide = useIsWideLayout();
  const [letterIndex, setLetterIndex] = useState(0);
  const letters = (data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((letter) => !letter.isMine && letter.body !== null);
  const letter = letters[letterIndex];

  useEffect(() => {
    if (!letter && hasNextPage) void fetchNextPage();
  }, [letter, hasNextPage, fetchNextPage, data]);

  return (
    <Column gap="sm">
      <Row gap="xs">
        <IconButton
          label="Earlier letter"
          glyph={ChevronLeft}
          isDisabled={!letter || (letter === letters.at(-1) && !hasNextPage)}
          onPress={() => setLetterIndex(letterIndex + 1)}
        />
        <Text variant="postmark" color="pencil" isCentered style={layoutStyles.fill}>
          {letterIndex === 0 ? 'Their latest letter' : letter && formatDate(letter.createdAt)}
        </Text>
        <IconButton
          label="Later letter"
          glyph={ChevronRight}
          isDisabled={letterIndex === 0}
          onPress={() => setLetterIndex(letterIndex - 1)}
        />
      </Row>
      <NoteCard connectionId={connectionId} />
      {letter && <QuestionChecklist letter={letter} {...checklist} />}
      {letter && <LetterView letter={letter} penPal={penPal} isCompact={!isWide} />}
      {!letter &&
        (data && !hasNextPage ? (
          <Text color="pencil" isCentered>
            No letter from them here.
          </Text>
        ) : (
          <QueryPlaceholder query={query} />
        ))}
    </Column>
  );
});
