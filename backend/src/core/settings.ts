import { userInfo } from 'node:os';
import { resolve } from 'node:path';
import * as z from 'zod';

/** The operator has something to correct. Each line of the message names a setting. */
export class SettingsProblem extends Error {}

const must = (rule: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? `is not set. It must ${rule}` : `must ${rule}`,
});

/** Defaults the user name to the OS user, as psql does. pg uses $USER, which a service often lacks. */
const withUser = (address: string) => {
  const url = new URL(address);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return address;
  url.searchParams.set('user', userInfo().username);
  return url.href;
};

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxy = (text: string) => !text.endsWith('/0') && proxyAddress.safeParse(text).success;

export const databaseSettings = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, ...must('be like postgres://user:password@host/outgate') })
    .transform(withUser),
});

export const mailSettings = z.object({
  PUBLIC_URL: z
    .url({ abort: true, ...must('be an https:// address with no path') })
    .regex(/^https:\/\/[^/?#@]+\/?$/)
    .transform((address) => new URL(address).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    ...must('be like smtp://user:password@host:587, or smtps://'),
  }),
  MAIL_FROM: z
    .string(must('be an address, like Outgate <yard@example.com>'))
    .regex(/^([^\s@<>]+@[^\s@<>]+|.*<[^\s@<>]+@[^\s@<>]+>)$/),
});

export const serverSettings = z.object({
  ...databaseSettings.shape,
  ...mailSettings.shape,
  PHOTO_DIR: z
    .string(must('be the folder in which to keep photos'))
    .transform((dir) => resolve(dir)),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(/\s*,\s*/).every(isProxy),
      must('be the IP address of the proxy, or several addresses or ranges with commas between'),
    )
    .optional(),
  HOST: z.string().optional(),
  PORT: z.coerce.number(must('be a number from 0 to 65535')).int().min(0).max(65535).optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      must('be debug, info, warn, error or silent'),
    )
    .default('info'),
});

export type ServerSettings = z.output<typeof serverSettings>;

/** A blank value counts as none. */
export const readSettings = <Schema extends z.ZodType>(
  schema: Schema,
  environment = process.env,
): z.output<Schema> => {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new SettingsProblem([...new Set(lines)].join('\n'));
};

/** Runs a step that depends on a setting, and names the setting if the step fails. */
export const usingSetting = async <Result>(
  setting: string,
  step: () => Result | Promise<Result>,
) => {
  try {
    return await step();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SettingsProblem(`${setting} cannot be used: ${message || code}`);
  }
};
