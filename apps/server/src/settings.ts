import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { DEFAULT_MEDIA_DIR, DEFAULT_WEB_DIR } from './folders';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'an address that starts with http:// or https://' })
  .transform((address) => address.replace(/\/+$/, ''));

const folder = z
  .string()
  .transform((path) => resolve(path))
  .refine((path) => existsSync(path), 'a folder that exists');

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'the addresses or ranges of your proxies, such as 10.0.0.0/8 or loopback',
);

const SECRET = 'at least 32 random characters, such as the output of: openssl rand -hex 32';
const SENDER = 'the sender of sign-in codes, such as Coach <coach@example.com>';

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'such as postgres://user:password@host/coach' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'such as smtps://user:password@host' }),
  MAIL_FROM: z.string(SENDER).includes('@', SENDER),
  AUTH_SECRET: z.string(SECRET).min(32, SECRET),
  PUBLIC_URL: webAddress.optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('a number from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: listOf(proxy),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent').default('info'),
  MEDIA_DIR: folder.default(DEFAULT_MEDIA_DIR),
  WEB_DIR: folder.default(DEFAULT_WEB_DIR),
  IOS_APP_IDS: listOf(z.string().regex(/^[A-Z0-9]{10}\.\S+$/, 'such as ABCDE12345.com.example.coach')),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, '32 pairs of hex digits with colons between them'),
  ),
  PLANS_PER_MINUTE: z.coerce.number('a whole number above 0').int().positive().default(30),
  AI_BASE_URL: webAddress.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_MAX_CALLS: z.coerce.number('a whole number above 0').int().positive().default(4),
});
export type Settings = z.infer<typeof settingsSchema>;

/** What the server itself reads. Its database and its mailer are handed to it ready made. */
export type Config = Omit<Settings, 'DATABASE_URL' | 'SMTP_URL' | 'MAIL_FROM' | 'WEB_DIR'> & {
  /** Without it the server has no pages. */
  WEB_DIR?: string;
};

const NEEDED_WITH: [keyof Settings, keyof Settings][] = [
  ['AI_MODEL', 'AI_BASE_URL'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256'],
  ['ANDROID_CERT_SHA256', 'ANDROID_PACKAGE'],
];

export class SettingsError extends Error {}

/** The one reader of the environment. It names every missing or wrong setting at once, and no value. */
export function readSettings(
  defaults: Partial<Record<keyof Settings, string>> = {},
  environment: NodeJS.ProcessEnv = process.env,
): Settings {
  const given: Record<string, string> = { ...defaults };
  for (const [name, value] of Object.entries(environment)) {
    if (value?.trim()) given[name] = value.trim();
  }

  const parsed = settingsSchema.safeParse(given);
  const problems = (parsed.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'not valid' : 'missing'}: ${message}`;
  });
  for (const [needed, other] of NEEDED_WITH) {
    if (other in given && !(needed in given)) problems.push(`${needed} is missing: ${other} needs it`);
  }
  if (parsed.success && problems.length === 0) return parsed.data;
  throw new SettingsError(['The server cannot start:', ...new Set(problems)].join('\n  '));
}
