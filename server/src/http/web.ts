import {existsSync} from 'node:fs';
import {join, relative, sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the built web app, when there is one. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
    if (!existsSync(join(root, 'index.html'))) {
        app.get('/', {schema: {hide: true}}, (_, reply) =>
            reply.type('text/plain').send('The API is running, but the web app is not built. "npm start" builds it.\n'),
        );
        return;
    }
    await app.register(fastifyStatic, {
        root,
        dotfiles: 'ignore',
        cacheControl: false,
        preCompressed: true,
        setHeaders: (reply, path) => {
            // The build names the files in assets/ after their content; any other file may change under its name.
            const isFixed = relative(root, path).startsWith(`assets${sep}`);
            reply.header('cache-control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
    });
}
