/** The production server's settings. */
import { isIP } from 'node:net';
import * as v from 'valibot';

const urlWith = (schemes, example) =>
  v.pipe(v.string(), v.regex(schemes, `must look like ${example}`));

const list = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
);

const origin = v.pipe(
  urlWith(/^https?:\/\//i, 'https://app.example.com'),
  v.url('must list web origins'),
  v.transform((url) => new URL(url).origin),
);

const proxy = v.pipe(
  v.string(),
  v.check((range) => isIP(range.split('/')[0]) > 0, 'must list IP addresses or CIDR ranges'),
);

const port = v.pipe(
  v.string(),
  v.check((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be from 0 to 65535'),
  v.transform(Number),
);

const environmentSchema = v.object(
  {
    DATABASE_URL: urlWith(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
    SMTP_URL: urlWith(/^smtps?:\/\//, 'smtps://user:password@host'),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must hold a mail address')),
    PORT: v.optional(port, '4000'),
    HOST: v.optional(v.string(), '127.0.0.1'),
    ALLOWED_ORIGINS: v.optional(v.pipe(list, v.array(origin))),
    TRUSTED_PROXY: v.optional(v.pipe(list, v.array(proxy))),
  },
  'is not set',
);

/** Reads the settings from `env`, or throws one line that names each missing or bad one. */
export function readSettings(env) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value);
  const { issues, output } = v.safeParse(environmentSchema, Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (issues) {
    throw new Error(issues.map(({ path, message }) => `${path[0].key} ${message}`).join('; '));
  }
  return {
    databaseUrl: output.DATABASE_URL,
    smtpUrl: output.SMTP_URL,
    mailFrom: output.MAIL_FROM,
    port: output.PORT,
    host: output.HOST,
    allowedOrigins: output.ALLOWED_ORIGINS,
    trustedProxies: output.TRUSTED_PROXY,
  };
}
