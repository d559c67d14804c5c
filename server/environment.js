import * as z from 'zod';

const address = (protocol, example) =>
  z.url({ protocol, error: ({ input }) => `${input ? 'must be' : 'is missing: give'} an address like ${example}` });
const text = z.string({ error: 'is missing' });
const secret = text.min(32, 'must have at least 32 characters: make one with `openssl rand -base64 32`');
const whole = (min, max) => z.coerce.number().int().min(min).max(max);
const HTTP = /^https?$/;

export const DATABASE_SETTINGS = z.object({
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/sekka'),
  DATABASE_POOL_SIZE: whole(2, 200).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const NEEDED_WITH = {
  S3_URL: ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  WEBHOOK_URL: ['WEBHOOK_SECRET'],
};

export const SERVER_SETTINGS = DATABASE_SETTINGS.extend({
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65535).default(4000),
  PUBLIC_URL: address(HTTP, 'https://captain.example.com'),
  TRUST_PROXY: z.union([whole(0, 10), text]).default('loopback'),
  SERVER_SECRET: secret,
  METRICS_TOKEN: secret.optional(),

  SMS_GATEWAY_URL: address(HTTP, 'http://127.0.0.1:13013/cgi-bin/sendsms'),
  SMS_USERNAME: text,
  SMS_PASSWORD: text,
  SMS_SENDER: text.default('Sekka'),

  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: text,

  FILES_DIR: text.default('.data/files'),
  S3_URL: address(HTTP, 'https://s3.example.com')
    .regex(/^[^/]+\/\/[^/]+\/?$/, 'must have no path: the bucket goes in S3_BUCKET')
    .optional(),
  S3_BUCKET: text.optional(),
  S3_ACCESS_KEY: text.optional(),
  S3_SECRET_KEY: text.optional(),
  S3_REGION: text.default('us-east-1'),

  WEBHOOK_URL: address(HTTP, 'https://platform.example.com/sekka').optional(),
  WEBHOOK_SECRET: text
    .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, 'must be whsec_ and then the output of `openssl rand -base64 32`')
    .optional(),
}).superRefine((settings, context) => {
  for (const [name, others] of Object.entries(NEEDED_WITH)) {
    const missing = settings[name] ? others.filter((other) => !settings[other]) : [];
    for (const other of missing) context.addIssue({ path: [other], message: `is missing, and ${name} needs it` });
  }
});

/** The checked settings. An empty value counts as unset. The error names each bad setting, and never its value. */
export function readSettings(schema, environment) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
  throw new Error(['Check these settings (.env.example explains them):', ...lines].join('\n'));
}
