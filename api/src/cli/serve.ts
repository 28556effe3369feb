import { parseArgs } from 'node:util';
import { emailDelivery } from '../auth/methods';
import { signUpPolicy } from '../auth/sign-up';
import { hasNoPrices } from '../charts/routes';
import { servesThisMachineAlone } from '../http/exposure';
import { hasWebBuild } from '../http/web-app';
import { createServer } from '../server';
import { readSettings, type Settings } from '../settings';

const NO_PRICES =
  'This server has no prices, so charts come only from files that users load in the app. ' +
  'To serve prices, run "prices import", or set STOCK_PRICES_URL or CRYPTO_PRICES_URL.';

export async function serve(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { demo: { type: 'boolean' } } });
  const settings = readSettings(process.env, values);
  const server = await createServer(settings);
  const needsPrices = await hasNoPrices(server);
  const address = await server.listen().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  // On `localhost` there is a second listener, whose leftover connections would keep the process alive.
  const stop = () => server.close().then(() => process.exit());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);

  console.log(`Trade Planning Journal is running at ${address}`);
  console.log(describeStorage(settings));
  console.log(describeSignUp(settings));
  console.log(describeEmail(settings));
  if (settings.publicUrl?.startsWith('https:') && settings.trustedProxies.length === 0) {
    console.log(
      'TRUST_PROXY is not set, so everyone behind your proxy shares one rate limit for sign-in and charts.',
    );
  }
  if (needsPrices) console.log(NO_PRICES);
  if (!hasWebBuild(settings.webDir)) console.log(`No web build in ${settings.webDir}: serving the API only.`);
}

function describeSignUp(settings: Settings): string {
  return {
    open: settings.signUp
      ? 'Anyone who can reach this server can make an account.'
      : 'Anyone on this machine can make an account.',
    listed: 'Only the e-mail addresses and domains in SIGN_UP can make an account.',
    closed:
      'Only existing accounts can sign in. To admit new ones, set SIGN_UP to "open", ' +
      'or to e-mail addresses and domains with commas between.',
  }[signUpPolicy(settings, servesThisMachineAlone(settings))];
}

function describeEmail(settings: Settings): string {
  return {
    mail: 'Sign-in codes are sent through SMTP_URL.',
    console: 'Sign-in codes are printed here, since SMTP_URL is not set.',
    demo: 'Sign in with any e-mail address: the app shows the code.',
    off: 'E-mail sign-in is off: other machines can reach this server, and SMTP_URL is not set.',
  }[emailDelivery(settings, servesThisMachineAlone(settings))];
}

function describeStorage({ demo, databaseUrl, sqliteFile }: Settings): string {
  if (demo) return 'This is the demo: sample data, held in memory and gone when it stops.';
  return `Accounts and synced trades are kept in ${databaseUrl ? 'PostgreSQL' : sqliteFile}`;
}
