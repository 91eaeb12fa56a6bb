/** Something that whoever runs the server must put right. The command prints it as one line. */
export class SetupError extends Error {}

/** An answer other than success, sent as `{error: {code, message}}`. */
export class HttpError extends Error {
    constructor(
        readonly statusCode: number,
        readonly code: string,
        message: string,
        readonly headers: Record<string, string> = {},
    ) {
        super(message);
    }
}

export const messageOf = (error: unknown): string => {
    // A host name with several addresses fails with one error for each, and no message of its own.
    const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
    return first instanceof Error ? first.message : String(first);
};
