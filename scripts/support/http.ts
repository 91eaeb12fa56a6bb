import {once} from 'node:events';
import {Agent, type IncomingMessage, request} from 'node:http';
import {gunzipSync} from 'node:zlib';

// Bare node:http, since fetch would add more time to a benchmark's call than the server takes.
const agent = new Agent({keepAlive: true, maxFreeSockets: 10_000});

export interface Answer<T> {
    body: T;
    wireBytes: number;
}

export class StatusError extends Error {
    constructor(
        readonly status: number | undefined,
        text: string,
    ) {
        super(`${status} ${text}`);
    }
}

/** A Buffer is sent as a JPEG, and any other body as JSON. Every status but 200 throws. */
export async function send<T>(method: string, url: string, token?: string, body?: object): Promise<Answer<T>> {
    const isPhoto = Buffer.isBuffer(body);
    const payload = isPhoto ? body : body && Buffer.from(JSON.stringify(body));
    const headers = {
        'accept-encoding': 'gzip',
        ...(token && {authorization: `Bearer ${token}`}),
        ...(payload && {'content-type': isPhoto ? 'image/jpeg' : 'application/json', 'content-length': payload.length}),
    };
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
        request(url, {method, headers, agent}, resolve).on('error', reject).end(payload),
    );
    const chunks: Buffer[] = [];
    await once(
        response.on('data', chunk => chunks.push(chunk)),
        'end',
    );
    const wire = Buffer.concat(chunks);
    const bytes = response.headers['content-encoding'] ? gunzipSync(wire) : wire;
    if (response.statusCode !== 200) {
        throw new StatusError(response.statusCode, `${method} ${url}: ${bytes}`);
    }
    const isJson = response.headers['content-type']?.includes('json');
    return {body: isJson ? JSON.parse(bytes.toString()) : bytes, wireBytes: wire.length};
}
