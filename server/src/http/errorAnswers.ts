import {type ErrorAnswer, Refusal, REFUSAL_STATUS} from '@kitchen/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {Context} from '../Context';
import {HttpError, messageOf} from '../errors';

function explain({database, log}: Context, error: FastifyError, request: FastifyRequest): HttpError {
    if (error instanceof HttpError) {
        return error;
    }
    if (error instanceof Refusal) {
        return new HttpError(REFUSAL_STATUS[error.code], error.code, error.message);
    }
    const [problem] = error.validation ?? [];
    if (problem) {
        const field = problem.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
        return new HttpError(422, 'invalid', `${field}: ${problem.message}`);
    }
    if (error.statusCode === 413) {
        const megabytes = request.routeOptions.bodyLimit / 1024 / 1024;
        return new HttpError(413, 'too_large', `body: Send at most ${megabytes} MB.`);
    }
    if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
        return new HttpError(error.statusCode, 'bad_request', error.message);
    }
    // The route's pattern and not its address, which may hold an invite code.
    const route = `${request.method} ${request.routeOptions.url}`;
    if (database.isOutage(error)) {
        log(`The database is unavailable for ${route}: ${messageOf(error)}`);
        return new HttpError(503, 'unavailable', 'The server cannot use its database just now. Try again soon.', {
            'retry-after': '2',
        });
    }
    log(`${route} failed: ${error.stack}`);
    return new HttpError(500, 'internal', 'Something went wrong on the server.');
}

export function answerErrors(
    context: Context,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
    return (error, request, reply) => {
        const {statusCode, headers, code, message} = explain(context, error, request);
        reply
            .code(statusCode)
            .headers(headers)
            .send({error: {code, message}} satisfies ErrorAnswer);
    };
}
