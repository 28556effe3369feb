import { OperatorError } from '../operator-error';
import { backup, restore } from './backup';
import { PRICES_USAGE, prices } from './prices';
import { serve } from './serve';

interface Command {
  usage: string;
  summary: string;
  run: (args: string[]) => Promise<void>;
}

const commands: Record<string, Command> = {
  serve: { usage: 'serve [--demo]', summary: 'Serve the app and its API (the default)', run: serve },
  prices: { usage: PRICES_USAGE, summary: 'Load daily closes for the charts, or print them', run: prices },
  backup: {
    usage: 'backup FILE',
    summary: 'Copy the SQLite database, also while the server runs',
    run: backup,
  },
  restore: {
    usage: 'restore FILE | restore --in-place',
    summary: 'With the server stopped: load a backup, or mark a database that another tool restored',
    run: restore,
  },
};

const help = [
  'Usage: trade-planning-journal [COMMAND]',
  ...Object.values(commands).map(({ usage, summary }) => `  ${usage}\n      ${summary}`),
  'Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, SIGN_UP, SMTP_URL and others.',
].join('\n\n');

async function main(args: string[]): Promise<void> {
  if (args[0] === 'help' || args.includes('--help') || args.includes('-h')) return console.log(help);
  const [name = 'serve', ...rest] = args[0]?.startsWith('-') ? ['serve', ...args] : args;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new OperatorError(`Unknown command "${name}".\n\n${help}`);
  await command.run(rest);
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const isExpected = error instanceof OperatorError || error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
