import { countCharacters, type LengthRange } from '@penpal/contract';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="label" color="wax">
      {error}
    </Text>
  );
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="pencil">
          {hint}
        </Text>
      )}
      {/* Above the input, where the keyboard cannot cover it. */}
      <FieldError error={error} />
      {children}
    </Column>
  );
}

function describeLength(length: number, { min, max }: LengthRange): string {
  if (length > max) return `${(length - max).toLocaleString('en')} over the limit`;
  if (min > 1 && length < min) return `${min - length} more to go`;
  return `${length.toLocaleString('en')} / ${max.toLocaleString('en')}`;
}

/** Inputs have no maxLength, which would cut pasted text. This shows the excess instead. */
export function CharacterCounter({ text, range }: { text: string; range: LengthRange }) {
  const length = countCharacters(text);
  return (
    <Text variant="caption" color={length > range.max ? 'wax' : 'pencil'}>
      {describeLength(length, range)}
    </Text>
  );
}
