/** A problem on the developer's machine. Its message is one line that says what to do. */
export class SetupError extends Error {}

export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
