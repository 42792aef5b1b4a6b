/** Inserts `text` at `index`, with a space on each side where it would touch other text. */
export function insertText(body: string, index: number, text: string) {
  const before = body.slice(0, index);
  const after = body.slice(index);
  const start = /\S$/.test(before) ? `${before} ${text}` : before + text;
  return {
    body: /^\S/.test(after) ? `${start} ${after}` : start + after,
    cursorIndex: start.length,
  };
}
