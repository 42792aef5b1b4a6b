// The entry point of `npm run staff`.
import { emailSchema } from '@penpal/contract';
import { pino } from 'pino';
import { systemClock } from './context';
import { connectDatabase, type Database } from './db/connection';
import { hasTable } from './db/dev-marker';
import { addStaff, listStaff, removeStaff } from './features/staff/manage-staff';
import { loadEnvironment } from './settings/environment';

type Command = { name: 'list' } | { name: 'add' | 'remove'; email: string };

function parseCommand([name, address, ...extraArguments]: string[]): Command {
  if (name === 'list' && address === undefined) return { name };
  if ((name !== 'add' && name !== 'remove') || !address || extraArguments.length > 0) {
    throw new Error('Usage: npm run staff -- add EMAIL | remove EMAIL | list');
  }
  const email = emailSchema.safeParse(address).data;
  if (!email) throw new Error(`"${address}" is not an email address.`);
  return { name, email };
}

/** Returns the text to print. */
async function runCommand(db: Database, command: Command): Promise<string> {
  const now = systemClock.now();
  switch (command.name) {
    case 'list': {
      const staff = await listStaff(db);
      const lines = staff.map(({ email, createdAt }) => `${email}\t${createdAt.toISOString()}`);
      return lines.join('\n') || 'There are no moderators.';
    }
    case 'add': {
      const isAdded = await addStaff(db, command.email, now);
      return isAdded
        ? `Added ${command.email}, who can now sign in at /console.`
        : `${command.email} is already a moderator.`;
    }
    case 'remove': {
      const isRemoved = await removeStaff(db, command.email, now);
      if (!isRemoved) throw new Error(`${command.email} is not a moderator.`);
      return `Removed ${command.email} and ended their sessions.`;
    }
  }
}

async function main(): Promise<void> {
  const command = parseCommand(process.argv.slice(2));
  const databaseUrl = loadEnvironment().DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL is not set. Set it to the server's database.");

  const { db, pool } = connectDatabase(databaseUrl, pino());
  try {
    if (!(await hasTable(pool, 'staff'))) {
      throw new Error(
        'The database at DATABASE_URL has no staff table. Start the server once to migrate it.',
      );
    }
    console.log(await runCommand(db, command));
  } finally {
    await pool.end();
  }
}

await main().catch((error: NodeJS.ErrnoException) => {
  const isDatabaseError = error.code !== undefined;
  console.error(
    isDatabaseError
      ? `Cannot use the database at DATABASE_URL: ${error.message || error.code}`
      : error.message,
  );
  process.exitCode = 1;
});
