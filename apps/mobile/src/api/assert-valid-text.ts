import { createTextSchema, Refusal, type LengthRange } from '@penpal/contract';

/** Refuses `text` as the server would, without the round trip. */
export function assertValidText(field: string, text: string, range: LengthRange): void {
  const message = createTextSchema(range).safeParse(text).error?.issues[0]?.message;
  if (message) throw new Refusal('invalid_input', { fieldErrors: { [field]: message } });
}
