import { createHash } from 'node:crypto';

/** A UUID that depends only on `key`, so that a repeated seed retries a write and adds no copy. */
export function getSampleId(key: string): string {
  const hex = createHash('sha256').update(key).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
