// Usage: precompress.ts DIRECTORY. Writes the .br and .gz files that the server sends as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const compressibleFilePattern = /\.(css|html|ico|js|json|svg|ttf|wasm)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

const [directory = 'dist'] = process.argv.slice(2);
const paths = await readdir(directory, { recursive: true });
await Promise.all(
  paths
    .filter((path) => compressibleFilePattern.test(path))
    .map((path) => compressFile(join(directory, path))),
);
