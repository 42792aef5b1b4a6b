import type { Logger } from 'pino';

/** Fields that classify a PostgreSQL, SMTP, HTTP or system error, and quote none of its data. */
const safeErrorFields = [
  'code',
  'status',
  'statusCode',
  'responseCode',
  'command',
  'syscall',
  'table',
  'column',
  'constraint',
  'routine',
];
const maxCauseDepth = 3;

function listStackFrames({ stack = '', message }: Error): string[] {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).map((line) => line.trim());
}

function serializeError(error: unknown, depth = 0): object | undefined {
  if (error === undefined || depth > maxCauseDepth) return undefined;
  if (!(error instanceof Error)) return { type: typeof error };
  const fields = Object.entries(error).filter(([name]) => safeErrorFields.includes(name));
  return {
    type: error instanceof DOMException ? error.name : error.constructor.name,
    ...Object.fromEntries(fields),
    stack: listStackFrames(error),
    cause: serializeError(error.cause, depth + 1),
  };
}

/**
 * Logs errors without their messages, and requests without their URLs. PostgreSQL quotes rows,
 * mail servers quote addresses, and a search URL holds words from letters.
 */
export function createRedactingLogger(logger: Logger): Logger {
  const serializers = {
    err: (error: unknown) => serializeError(error),
    req: ({ method }: { method?: string }) => ({ method }),
  };
  return logger.child({}, { serializers });
}
