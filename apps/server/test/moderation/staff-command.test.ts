import { execa } from 'execa';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function runStaffCommand(commandArguments, databaseUrl = server.databaseUrl) {
  return execa('tsx', ['apps/server/src/staff.ts', ...commandArguments], {
    preferLocal: true,
    reject: false,
    env: { DATABASE_URL: databaseUrl },
  });
}

test('add, list and remove manage the moderators', async () => {
  expect(await runStaffCommand(['add', ' Ada@Example.com '])).toMatchObject({ exitCode: 0 });
  expect((await runStaffCommand(['list'])).stdout).toMatch(/^ada@example\.com\t/);

  expect(await runStaffCommand(['remove', 'ada@example.com'])).toMatchObject({ exitCode: 0 });
  expect((await runStaffCommand(['list'])).stdout).toBe('There are no moderators.');
});

test.each([
  [['promote'], 'Usage: npm run staff -- add EMAIL | remove EMAIL | list'],
  [['add', 'ada'], '"ada" is not an email address.'],
  [['remove', 'nobody@example.com'], 'nobody@example.com is not a moderator.'],
])('%j fails with one line', async (commandArguments, stderr) => {
  expect(await runStaffCommand(commandArguments)).toMatchObject({ exitCode: 1, stderr });
});

test('a missing DATABASE_URL is named', async () => {
  expect(await runStaffCommand(['list'], '')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL is not set'),
  });
});
