// Minifying renames identifiers but keeps strings, so a stand-in is recognised by its strings.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';

function readCode(directory, { recursive = true } = {}) {
  return readdirSync(directory, { recursive })
    .filter((path) => /\.(tsx?|js|json)$/.test(path) && !/package\.json|config/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

/** Phrases and /dev routes that are quoted under dev/ and nowhere in the product's source. */
function listDevOnlyStrings() {
  const devCode = [
    ...['dev/stand-ins', 'dev/server', 'dev/samples'].map((directory) => readCode(directory)),
    readCode('dev/mobile', { recursive: false }),
  ].join('\n');
  const productCode = ['apps/server', 'apps/mobile', 'apps/console', 'packages/contract']
    .map((workspace) => readCode(`${workspace}/src`))
    .join('\n');
  const strings = devCode.match(/(?<=['"])(\w[\w ./-]{19,}|\/dev\/[\w./-]+)(?=['"])/g);
  return [...new Set(strings)].filter((string) => !productCode.includes(string));
}

function findDevOnlyStrings(buildDirectory) {
  const builtCode = readCode(buildDirectory);
  expect(builtCode).toContain('/sign-in/email');
  return listDevOnlyStrings().filter((string) => builtCode.includes(string));
}

for (const workspace of ['server', 'mobile', 'console']) {
  test(`the ${workspace} build holds no stand-in`, { tag: '@production' }, () => {
    expect(findDevOnlyStrings(`apps/${workspace}/dist`)).toEqual([]);
  });
}

test('the same search finds the stand-in in the dev web build', () => {
  expect(findDevOnlyStrings('dev/mobile/dist')).toContainEqual(expect.stringMatching(/sandbox/i));
});
