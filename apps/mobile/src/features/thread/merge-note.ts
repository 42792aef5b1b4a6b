/** An unsaved edit of a private note. */
export interface NoteDraft {
  text: string;
  /** The server's note that the edit started from. */
  baseText: string;
}

/** Rebases `draft` on the server's note, and appends the lines that were written elsewhere. */
export function mergeNote(draft: NoteDraft, serverText: string): NoteDraft {
  const knownLines = new Set([...draft.baseText.split('\n'), ...draft.text.split('\n')]);
  const newLines = serverText.split('\n').filter((line) => !knownLines.has(line));
  return { text: [draft.text, ...newLines].join('\n'), baseText: serverText };
}
