import type { Letter } from '@penpal/contract';
import { useState } from 'react';
import { Checkbox } from '../../ui/checkbox';
import { toggleListItem } from '../../ui/chip';
import { Disclosure } from '../../ui/disclosure';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useIsWideLayout } from '../../ui/theme';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { findQuestions } from './find-questions';

export interface ChecklistProps {
  tickedQuestions: string[];
  changeDraft: DraftEditor['changeDraft'];
}

export function QuestionChecklist({
  letter,
  tickedQuestions,
  changeDraft,
}: ChecklistProps & { letter: Letter }) {
  // On a phone, an open list would push the letter out of the panel.
  const [isOpen, setIsOpen] = useState(useIsWideLayout());
  const questions = findQuestions(letter.body ?? '').map((text, index) => ({
    text,
    key: `${letter.id}/${index}`,
  }));
  if (letter.isUnread || questions.length === 0) return null;

  const tickedCount = questions.filter(({ key }) => tickedQuestions.includes(key)).length;
  return (
    <Card gap="xs" style={{ paddingVertical: space.xs }}>
      <Disclosure
        label={`Their questions: ${tickedCount} of ${questions.length} answered`}
        isOpen={isOpen}
        onChange={setIsOpen}
      />
      {isOpen && (
        <>
          {questions.map(({ text, key }) => (
            <Checkbox
              key={key}
              label={text}
              isChecked={tickedQuestions.includes(key)}
              onPress={() => changeDraft({ tickedQuestions: toggleListItem(tickedQuestions, key) })}
            />
          ))}
          <Text variant="caption" color="pencil" style={{ marginBottom: space.sm }}>
            Only you see these ticks.
          </Text>
        </>
      )}
    </Card>
  );
}
