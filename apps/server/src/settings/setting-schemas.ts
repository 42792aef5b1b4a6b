// Each message completes the sentence "NAME …".
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

export const textSchema = z.string();

export const portSchema = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) < 65_536, 'must be a port number')
  .transform(Number);

export const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

/** Browsers allow service workers and secure cookies only over HTTPS or on loopback. */
function isSecureOrigin(url: URL): boolean {
  const isLoopback = ['localhost', '127.0.0.1'].includes(url.hostname);
  return (url.protocol === 'https:' || isLoopback) && url.href === `${url.origin}/`;
}

export const originSchema = httpUrlSchema
  .transform((text) => new URL(text))
  .refine(isSecureOrigin, 'must be an https URL with no path')
  .transform((url) => url.origin);

export function createListSchema<Item>(itemSchema: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((text) => text.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

/** A setting that is a file's path, and whose value is what `parseContent` makes of that file. */
function createFileSchema<Value>(description: string, parseContent: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

export const privateKeyFileSchema = createFileSchema('.p8 private key', (content) =>
  createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString(),
);

export const certificateFileSchema = createFileSchema(
  'certificate',
  (content) => new X509Certificate(content).raw,
);

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.string().optional(),
});

export const serviceAccountFileSchema = createFileSchema('service account JSON file', (content) => {
  const account = serviceAccountSchema.parse(JSON.parse(content.toString()));
  return {
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    tokenUrl: account.token_uri,
  };
});
