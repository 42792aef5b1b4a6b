import { useState } from 'react';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Stamp } from '../styles/stamp';
import { PhotoPicker } from './photo-picker';
import type { PickedPhoto } from './picked-photo';

interface PhotoFieldProps {
  member: { id: string; displayName: string; photoUrl: string | null };
  /** Null removes the photo. */
  onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoField({ member, onChange }: PhotoFieldProps) {
  const [error, setError] = useState<string>();

  function changePhoto(photo: PickedPhoto | null) {
    setError(undefined);
    onChange(photo);
  }

  return (
    <Column gap="sm">
      <Row gap="lg">
        <Stamp member={{ ...member, isFormer: false }} width={88} />
        <Column gap="xs" style={{ flex: 1, alignItems: 'flex-start' }}>
          <PhotoPicker
            label={member.photoUrl ? 'Change photo' : 'Add a photo'}
            onPick={changePhoto}
            onError={setError}
          />
          {member.photoUrl ? (
            <Button label="Remove photo" variant="quiet" onPress={() => changePhoto(null)} />
          ) : (
            <Text variant="caption" color="pencil">
              Optional. A monogram does nicely.
            </Text>
          )}
        </Column>
      </Row>
      <FieldError error={error} />
    </Column>
  );
}
