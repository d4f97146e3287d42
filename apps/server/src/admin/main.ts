import { isPostgres, openDatabase } from '../db/open';
import { createWriter } from '../db/writer';
import { settingsFrom } from '../environment';
import { localBus, type BusListener } from '../realtime/bus';
import { postgresBus } from '../realtime/postgresBus';
import { commands, type Command } from './commands';

const usage = [
  'Usage: npm run -s admin -- COMMAND, with the server’s DATA_DIR or DATABASE_URL',
  ...Object.entries(commands).map(
    ([name, { takesEmail, summary }]) =>
      `  ${(takesEmail ? `${name} EMAIL` : name).padEnd(22)}${summary}`,
  ),
].join('\n');

const noSockets: BusListener = { deliver: () => undefined, interrupted: () => undefined };

async function run(command: Command, email: string): Promise<string> {
  const settings = settingsFrom(process.env);
  const db = await openDatabase(settings);
  const bus = isPostgres(settings.databaseUrl)
    ? await postgresBus(settings.databaseUrl, noSockets, console.error)
    : localBus(noSockets);
  try {
    return await command.run({ db, transact: createWriter(db, bus) }, email);
  } finally {
    await bus.close();
    await db.destroy();
  }
}

const [name = '', ...rest] = process.argv.slice(2);
const command = commands[name];
try {
  if (name === '--help') console.log(usage);
  else if (command && rest.length === Number(command.takesEmail)) {
    console.log(await run(command, rest[0] ?? ''));
  } else throw new Error(usage);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
