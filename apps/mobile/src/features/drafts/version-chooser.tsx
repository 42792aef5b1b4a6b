import { useState } from 'react';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { MemberText } from '../../ui/member-text';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import type { DraftEditor } from './use-draft-editor';

/** Shown while a draft has versions from more than one device. */
export function VersionChooser({ editor }: { editor: DraftEditor }) {
  const [isOpen, setIsOpen] = useState(false);
  const { body, otherVersions } = editor.draft;
  if (otherVersions.length === 0) return null;

  function keepText(text: string) {
    setIsOpen(false);
    editor.changeDraft({ body: text, otherVersions: [] });
    void editor.saveDraft();
  }

  return (
    <Notice
      tone="warning"
      message="This draft was also changed somewhere else. Both versions are safe."
    >
      <Button label="Compare versions" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Which version will you keep?" onClose={() => setIsOpen(false)}>
          <Button
            label="Keep both, one after the other"
            onPress={() => keepText([body, ...otherVersions].join('\n\n'))}
          />
          <Section title="Written here">
            <MemberText selectable text={body} />
            <Button
              label="Keep only the one written here"
              variant="secondary"
              onPress={() => keepText(body)}
            />
          </Section>
          {otherVersions.map((version) => (
            <Section key={version} title="Written elsewhere">
              <MemberText selectable text={version} />
              <Button
                label="Keep only the one written elsewhere"
                variant="secondary"
                onPress={() => keepText(version)}
              />
            </Section>
          ))}
        </Sheet>
      )}
    </Notice>
  );
}
