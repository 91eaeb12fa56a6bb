import {resolve} from 'node:path';
import envPaths from 'env-paths';
import {z} from 'zod';
import {SetupError} from './errors';

const wholeNumber = (max: number, error: string): z.ZodType<number, string> =>
    z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));

const address = (protocol: RegExp, error: string): z.ZodType<string> =>
    z.string().refine(text => URL.canParse(text) && protocol.test(new URL(text).protocol), error);

const list = z.string().transform(text =>
    text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
);

const proxies = list.pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])])),
);

const schema = z
    .object({
        PORT: wholeNumber(65_535, 'must be a number from 0 to 65535').default(3000),
        HOST: z.string().default('127.0.0.1'),
        DATA_DIR: z
            .string()
            .transform(path => resolve(path))
            .default(() => envPaths('shared-kitchen', {suffix: ''}).data),
        DATABASE_URL: address(/^postgres(ql)?:$/, 'must look like postgres://user:password@host/name').optional(),
        SMTP_URL: address(/^smtps?:$/, 'must look like smtps://user:password@host').optional(),
        MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
        TLS_CERT: z.string().optional(),
        TLS_KEY: z.string().optional(),
        TRUST_PROXY: z
            .union([z.stringbool(), proxies], 'must be true, false or the addresses of the proxies')
            .default(false),
        ALLOWED_EMAILS: list
            .pipe(z.array(z.string().regex(/^[^@]*@[^@]+$/, 'must list addresses or @domains')).min(1, 'lists nobody'))
            .optional(),
        RATE_LIMIT_PER_MINUTE: wholeNumber(Number.MAX_SAFE_INTEGER, 'must be a whole number')
            .refine(limit => limit > 0, 'must be at least 1')
            .default(6000),
    })
    .refine(env => !env.TLS_CERT || env.TLS_KEY, {path: ['TLS_KEY'], error: 'must be set along with TLS_CERT'})
    .refine(env => !env.TLS_KEY || env.TLS_CERT, {path: ['TLS_CERT'], error: 'must be set along with TLS_KEY'});

export type Settings = z.output<typeof schema>;

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
    const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
    const {data, error} = schema.safeParse(Object.fromEntries(given));
    if (error) {
        throw new SetupError(error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`).join(' '));
    }
    return data;
}
