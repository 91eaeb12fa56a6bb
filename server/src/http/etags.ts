import type {FastifyReply, FastifyRequest} from 'fastify';

/** Tags the answer, and says whether the caller already has it. A cached copy must be checked before each use. */
export function isUnchanged(request: FastifyRequest, reply: FastifyReply, tag: string): boolean {
    reply.header('etag', `W/"${tag}"`).header('cache-control', 'private, no-cache');
    return request.headers['if-none-match']?.includes(`"${tag}"`) ?? false;
}
