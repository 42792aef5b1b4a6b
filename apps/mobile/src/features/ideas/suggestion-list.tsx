import { isRefusal } from '@penpal/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { View } from 'react-native';
import { describeRefusal } from '../../api/error-messages';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { ErrorNotice, Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyles, layoutStyles, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSuggestions } from './use-suggestions';

export interface SuggestionListProps {
  recipientId: string;
  /** The text of the letter so far. */
  draft: string;
  onInsert: (text: string) => void;
}

const useStyles = createStyles((colors) => ({
  // About the height of three suggestions, so that the sheet does not jump when they arrive.
  list: { minHeight: 244, justifyContent: 'center' },
  suggestion: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.desk,
  },
  action: { flexGrow: 1 },
}));

export function SuggestionList({ recipientId, draft, onInsert }: SuggestionListProps) {
  const styles = useStyles();
  const {
    data,
    error,
    variables: kind = 'topics',
    mutate,
  } = useSuggestions({ recipientId, draft });
  useEffect(() => mutate('topics'), [mutate]);

  if (isRefusal(error, 'ideas_limit', 'invalid_input')) return <ErrorNotice error={error} />;
  if (error) {
    return (
      <>
        <Notice tone="error" message={describeRefusal('ideas_unavailable')} />
        <Text color="pencil">Your draft is just as you left it.</Text>
        <Button label="Try again" variant="secondary" onPress={() => mutate(kind)} />
      </>
    );
  }
  return (
    <>
      <Text color="pencil">
        {kind === 'topics' ? 'Tap a topic' : 'Tap an opening line'} to add it to your letter.
      </Text>
      <Column gap="sm" role="group" aria-label="Suggestions" style={styles.list}>
        {!data && <Spinner />}
        {data?.map((text) => (
          <Touchable
            key={text}
            role="button"
            onPress={() => onInsert(text)}
            style={styles.suggestion}
          >
            <View style={layoutStyles.fill}>
              <MemberText text={text} />
            </View>
            <Icon glyph={Plus} color="wax" />
          </Touchable>
        ))}
      </Column>
      <Row gap="sm" isWrapping>
        <Button
          label="More topics"
          variant="secondary"
          isDisabled={!data}
          onPress={() => mutate('topics')}
          style={styles.action}
        />
        <Button
          label="Opening lines"
          variant="secondary"
          isDisabled={!data}
          onPress={() => mutate('openingLines')}
          style={styles.action}
        />
      </Row>
    </>
  );
}
