import type {
    FastifyBaseLogger,
    FastifyInstance,
    RawReplyDefaultExpression,
    RawRequestDefaultExpression,
    RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Caller} from '../auth/sessions';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on every route that needs a token. */
        caller: Caller;
    }
}

export type Api = FastifyInstance<
    RawServerDefault,
    RawRequestDefaultExpression,
    RawReplyDefaultExpression,
    FastifyBaseLogger,
    ZodTypeProvider
>;
