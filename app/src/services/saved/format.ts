import type {z} from 'zod';

/** Raise it, with a migration, when anything stored changes shape. */
const FORMAT = 1;

export function encode(value: unknown): string {
    return JSON.stringify({format: FORMAT, value});
}

/** Undefined for a value that is missing, damaged or of another format. */
export function decode<T>(text: string | null | undefined, schema: z.ZodType<T>): T | undefined {
    try {
        const {format, value} = JSON.parse(text ?? '') as {format: unknown; value: unknown};
        return format === FORMAT ? schema.safeParse(value).data : undefined;
    } catch {
        return undefined;
    }
}

export function userPrefix(userId: string): string {
    return `user/${userId}/`;
}
