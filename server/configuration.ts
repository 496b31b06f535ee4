import { availableParallelism } from 'node:os';
import path from 'node:path';
import { clamp, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const DATABASE_URL_MESSAGE = 'must be set to a URL such as postgres://user:password@host:5432/flueprint';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal", separated by commas',
);
const positiveIntegerSchema = z.coerce.number().int().positive();

const configurationSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  // For 'localhost' Fastify opens a second server, whose requests a shutdown does not wait for.
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DOCUMENTS_DIRECTORY: z.string().default(path.join(__dirname, '..', 'data', 'documents')),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default([]),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(3000),
  SCAN_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  REQUEST_TIMEOUT_MS: positiveIntegerSchema.max(300_000).default(15_000),
  OCR_WORKER_COUNT: positiveIntegerSchema.default(clamp(Math.floor(availableParallelism() / 2), 1, 4)),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Set by npm to the directory in which the operator typed the command. Scripts run in the project root. */
  INIT_CWD: z.string().default('.'),
  /** Set by npm, which keeps `--dry-run` for itself when the operator leaves out the `--` before it. */
  npm_config_dry_run: z.stringbool().default(false),
});

export type Configuration = z.infer<typeof configurationSchema>;

/** An empty variable counts as unset. The error names variables, never their values: a URL can hold a password. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const { data, error } = configurationSchema.safeParse(pickBy(environment, Boolean));
  if (error) {
    const problems = error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new OperatorError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return { ...data, DOCUMENTS_DIRECTORY: path.resolve(data.INIT_CWD, data.DOCUMENTS_DIRECTORY) };
}
