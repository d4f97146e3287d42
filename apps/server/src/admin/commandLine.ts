import Database from 'better-sqlite3';
import manifest from '../../../../package.json' with { type: 'json' };
import { describeVariables, settingsFrom } from '../environment';
import type { Settings } from '../settings';
import { disable, enable, resetPassword } from './accounts';
import { erase } from './erase';
import { exportPerson } from './exportPerson';
import { handOver } from './handOver';
import { listAccounts } from './listAccounts';
import { serve } from './serve';
import { closeSupportRequest, listSupportRequests } from './support';
import { backUp } from './transfer/backup';
import { moveToPostgres } from './transfer/move';
import { restore } from './transfer/restore';

interface Command {
  /** The names of its arguments. One in brackets may be left out. */
  takes?: string;
  summary: string;
  /** Gives what to print. */
  run(settings: Settings, ...words: string[]): Promise<string>;
}

const commands = new Map<string, Command>(
  Object.entries({
    serve: { summary: 'Serve the API and the web app. This is the default', run: serve },
    support: { summary: 'List support requests, oldest first', run: listSupportRequests },
    'close-support': { takes: 'ID', summary: 'Erase a support request', run: closeSupportRequest },
    accounts: { summary: 'List the accounts, with what each stores', run: listAccounts },
    'reset-password': {
      takes: 'EMAIL',
      summary: 'Give an account a new password, and sign it out everywhere',
      run: resetPassword,
    },
    disable: {
      takes: 'EMAIL',
      summary: 'Sign an account out everywhere, and refuse its sign-ins',
      run: disable,
    },
    enable: { takes: 'EMAIL', summary: 'Let a disabled account sign in again', run: enable },
    'hand-over': {
      takes: 'FROM TO [GROUP]',
      summary: 'Give the groups of a teacher who has left, or one of them, to a colleague',
      run: handOver,
    },
    export: {
      takes: 'EMAIL FOLDER',
      summary: 'Write all that is held on one person to a new folder',
      run: exportPerson,
    },
    erase: {
      takes: 'EMAIL [with-groups]',
      summary: 'Erase an account with its uploads, and if asked the groups that it teaches',
      run: erase,
    },
    backup: {
      takes: 'FOLDER',
      summary: 'Copy the school to a new folder. The server may be running',
      run: backUp,
    },
    restore: {
      takes: 'FOLDER [OLD]',
      summary: 'Put a backup where no school is, and compare its accounts with the school at OLD',
      run: restore,
    },
    'move-to-postgres': {
      takes: 'FOLDER',
      summary: 'Move the SQLite school in FOLDER to where the settings point',
      run: moveToPostgres,
    },
  }),
);

const syntaxOf = (name: string, { takes }: Command): string => (takes ? `${name} ${takes}` : name);

const table = (rows: [string, string][]): string =>
  rows.map(([term, meaning]) => `  ${term.padEnd(27)}${meaning}`).join('\n');

const help = (): string => `Usage: ${manifest.name} [COMMAND | --help | --version]

Commands:
${table([...commands].map(([name, command]) => [syntaxOf(name, command), command.summary]))}

Settings, as environment variables. Give every command the same ones as the server:
${table(describeVariables())}`;

/** Its binary is loaded on first use, where a failure would be blamed on DATA_DIR. */
function requireSqlite(): void {
  try {
    new Database(':memory:').close();
  } catch (cause) {
    const remedy = 'Install this package again, with --allow-scripts=better-sqlite3.';
    throw new Error(`SQLite is not built for Node ${process.version}. ${remedy}`, { cause });
  }
}

/** Gives what to print. */
export async function runCommandLine(words: string[], env: NodeJS.ProcessEnv): Promise<string> {
  const [name = 'serve', ...rest] = words;
  if (name === 'help' || words.includes('--help') || words.includes('-h')) return help();
  if (name === '--version') return manifest.version;

  const command = commands.get(name);
  if (!command) throw new Error(`There is no command "${name}". See ${manifest.name} --help`);
  const takes = command.takes?.split(' ') ?? [];
  const needed = takes.filter((word) => !word.startsWith('['));
  const fits =
    rest.length >= needed.length &&
    rest.length <= takes.length &&
    rest.every((word) => /^[^-]/.test(word));
  if (!fits) throw new Error(`Usage: ${manifest.name} ${syntaxOf(name, command)}`);
  const settings = settingsFrom(env);
  requireSqlite();
  return command.run(settings, ...rest);
}
