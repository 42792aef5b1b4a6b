// Usage: add-service-worker.ts DIRECTORY, on the output of `expo export`. Metro's dev server never
// runs this step, so it registers no service worker.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const appDirectory = join(import.meta.dirname, '../apps/mobile');
const [outputDirectory = 'dist'] = process.argv.slice(2);

// The Lottie player's large .wasm is cached on first use instead: sending needs a network anyway.
const requiredFilePattern = /^(_expo|assets)\/.*\.(css|html|js|json|png|svg|ttf|woff2)$/;

async function listPaths(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths.map((path) => path.replaceAll(sep, '/')).sort();
}

/** The first URL segment of each expo-router route, as in '', 'mailbox' and 'letters'. */
async function listRouteSegments(): Promise<string[]> {
  const paths = await listPaths(join(appDirectory, 'src/app'));
  const segments = paths
    .map((path) => /^[a-z-]+/.exec(path.replaceAll(/\(.+?\)\//g, ''))?.[0])
    .filter((segment) => segment !== undefined)
    .map((segment) => (segment === 'index' ? '' : segment));
  return [...new Set(segments)];
}

async function bundleScript(name: string, define: Record<string, string> = {}): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(appDirectory, 'service-worker', name)],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    define,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns the URL of the new file. */
async function writeHashedFile(name: string, content: string): Promise<string> {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 32);
  const url = `/_expo/static/${name.replace('.', `-${hash}.`)}`;
  await writeFile(join(outputDirectory, url), content);
  return url;
}

const registerUrl = await writeHashedFile('register.js', await bundleScript('register.ts'));
const indexPath = join(outputDirectory, 'index.html');
const exportedHtml = await readFile(indexPath, 'utf8');
const html = exportedHtml.replace('</body>', `<script src="${registerUrl}" defer></script></body>`);
await writeFile(indexPath, html);

// Under a hashed name, the page cannot come from another release during a rolling upgrade.
const shellUrl = await writeHashedFile('shell.html', html);
const requiredUrls = (await listPaths(outputDirectory))
  .filter((path) => requiredFilePattern.test(path))
  .map((path) => `/${path}`);
const routeSegments = await listRouteSegments();
const release = JSON.stringify({ shellUrl, requiredUrls, routeSegments });

await writeFile(join(outputDirectory, 'route-segments.json'), JSON.stringify(routeSegments));
await writeFile(
  join(outputDirectory, 'service-worker.js'),
  await bundleScript('service-worker.ts', { release }),
);
