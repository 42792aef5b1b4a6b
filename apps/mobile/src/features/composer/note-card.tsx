import { useState } from 'react';
import { useApiQuery } from '../../api/queries';
import { Disclosure } from '../../ui/disclosure';
import { Card } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { space } from '../../ui/theme';

/** The writer's private note about this pen pal, if they keep one. */
export function NoteCard({ connectionId }: { connectionId: string }) {
  const text = useApiQuery('getNote', { id: connectionId }).data?.text.trim();
  const [isOpen, setIsOpen] = useState(false);
  if (!text) return null;

  return (
    <Card gap="xs" style={{ paddingTop: space.xs, paddingBottom: isOpen ? space.lg : space.xs }}>
      <Disclosure label="Your private note" isOpen={isOpen} onChange={setIsOpen} />
      {isOpen && <MemberText selectable text={text} />}
    </Card>
  );
}
