import { limits } from '@penpal/contract';
import { CharacterCounter } from '../../ui/field';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useOwnMember } from '../accounts/use-own-member';
import type { DraftEditor } from '../drafts/use-draft-editor';

export function DraftStatus({ editor: { draft, isSaved, isSynced } }: { editor: DraftEditor }) {
  const { lettersLeft } = useOwnMember().quota;
  return (
    <Row gap="sm" isWrapping>
      <CharacterCounter text={draft.body} range={limits.letterBody} />
      {isSaved && draft.body !== '' && (
        <Text variant="caption" color="moss">
          {isSynced ? 'Saved' : 'Saved here'}
        </Text>
      )}
      {lettersLeft !== null && (
        <Text variant="caption" color="pencil" style={{ marginLeft: 'auto' }}>
          {lettersLeft} {lettersLeft === 1 ? 'letter' : 'letters'} left today
        </Text>
      )}
    </Row>
  );
}
