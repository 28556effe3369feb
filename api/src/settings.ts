import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { emailSchema } from '@journal/core';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export type Environment = Record<string, string | undefined>;

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const commaList = z.string().transform((text) => text.split(',').flatMap((item) => item.trim() || []));

const ORIGIN_HINT = 'must be an address with no path, such as https://journal.example.com';
const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_HINT, abort: true })
  .refine((url) => new URL(url).pathname === '/', ORIGIN_HINT)
  .transform((url) => new URL(url).origin);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  {
    error: 'must list the addresses or CIDR ranges of your proxies, or be "loopback"',
  },
);

const SIGN_UP_HINT =
  'must be "open", "closed", or e-mail addresses and domains with commas between, such as ana@example.com,example.org';
const addressOrDomain = z
  .string()
  .overwrite((item) => item.replace(/^@/, ''))
  .refine((item) => emailSchema.safeParse(item.includes('@') ? item : `name@${item}`).success, SIGN_UP_HINT);
const signUp = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.union([z.enum(['open', 'closed']), commaList.pipe(z.array(addressOrDomain))], SIGN_UP_HINT));

const URL_TEMPLATE_HINT = 'must be an http(s) address with {ticker} or {ticker_lower} after its host';
const priceUrl = z.string().regex(/^https?:\/\/[^/?#{}]+[/?].*\{ticker(_lower)?\}/, URL_TEMPLATE_HINT);

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080),
  HOST: z.string().default('localhost'),
  DATA_DIR: z.string().default(() => envPaths('trade-planning-journal', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  WEB_DIR: z.string().default(findWebBuild),
  PUBLIC_URL: origin.optional(),
  APP_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  TRUST_PROXY: commaList.pipe(z.array(proxyAddress)).default([]),
  SIGN_UP: signUp.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must be an e-mail address' }).optional(),
  MAIL_TIMEOUT_MS: wholeNumber(1, 60_000).default(10_000),
  STOCK_PRICES_URL: priceUrl.optional(),
  CRYPTO_PRICES_URL: priceUrl.optional(),
  PRICES_TIMEOUT_MS: wholeNumber(1, 60_000).default(8000),
  RATE_LIMIT: wholeNumber(0, 1_000_000).default(600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Environment, { demo = false } = {}) {
  // `NAME=` in an env file means "not set".
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new OperatorError([...new Set(faults)].join('\n'));
  }
  const values = parsed.data;
  return {
    demo,
    port: values.PORT,
    host: values.HOST,
    // The demo never opens real data, whatever the environment names.
    databaseUrl: demo ? undefined : values.DATABASE_URL,
    sqliteFile: demo ? ':memory:' : resolve(values.DATA_DIR, 'journal.sqlite'),
    webDir: resolve(values.WEB_DIR),
    publicUrl: values.PUBLIC_URL,
    appOrigins: values.APP_ORIGINS,
    trustedProxies: values.TRUST_PROXY,
    signUp: values.SIGN_UP,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    mailTimeoutMs: values.MAIL_TIMEOUT_MS,
    priceUrls: { stock: values.STOCK_PRICES_URL, crypto: values.CRYPTO_PRICES_URL },
    priceTimeoutMs: values.PRICES_TIMEOUT_MS,
    /** Requests a minute from one address; 0 turns every per-address limit off. */
    rateLimit: values.RATE_LIMIT,
    logLevel: values.LOG_LEVEL,
  };
}

/** The package's `dist/web`, whether this runs from source or from the bundle. */
function findWebBuild(): string {
  for (let folder = fileURLToPath(import.meta.url); folder !== dirname(folder); folder = dirname(folder)) {
    if (existsSync(join(folder, 'dist', 'web'))) return join(folder, 'dist', 'web');
  }
  return join('dist', 'web');
}
