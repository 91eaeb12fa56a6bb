import type {FastifyInstance} from 'fastify';
import {createCodeSender} from './auth/mail';
import {cleanUp} from './cleanUp';
import type {Context} from './Context';
import {openDatabase} from './database/open';
import {messageOf} from './errors';
import {createApi} from './http/createApi';
import {serveWebApp} from './http/web';
import type {Settings} from './settings';
import {Waiters} from './sync/Waiters';
import {HOUR} from './time';

const SHUTDOWN_GRACE_MS = 3000;

interface Options extends Partial<Pick<Context, 'now' | 'log'>> {
    /** The folder of the built web app. */
    webRoot?: string;
}

export type Server = FastifyInstance & {context: Context};

function cleanUpWhileListening(app: FastifyInstance, context: Context): void {
    const stopped = new AbortController();
    let timer: NodeJS.Timeout | undefined;
    let running = Promise.resolve();
    const run = (): void => {
        running = running
            .then(() => cleanUp(context, stopped.signal))
            .catch(error => context.log(`The daily clean-up failed: ${messageOf(error)}`));
    };
    app.addHook('onListen', async () => {
        timer = setInterval(run, HOUR).unref();
        run();
    });
    app.addHook('preClose', async () => {
        clearInterval(timer);
        stopped.abort();
        await running;
    });
}

function closeGracefully(app: FastifyInstance, {waiters, database}: Context): void {
    let timers: NodeJS.Timeout[] = [];
    app.addHook('preClose', async () => {
        waiters.close();
        // A released poll leaves its connection open, and a stalled upload would hold the server for ever.
        timers = [
            setInterval(() => app.server.closeIdleConnections(), 20),
            setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS),
        ];
    });
    app.addHook('onClose', async () => {
        timers.forEach(clearTimeout);
        await database.close();
    });
}

/** The whole server, ready to `listen` or to be driven in this process with `inject`. */
export async function createServer(
    settings: Settings,
    {now = Date.now, log = console.log, webRoot}: Options = {},
): Promise<Server> {
    const codeSender = await createCodeSender(settings, log);
    const database = await openDatabase(settings);
    const context = {settings, database, codeSender, waiters: new Waiters(), now, log};
    try {
        await database.listen(context.waiters);
        const app = await createApi(context);
        if (webRoot) {
            await serveWebApp(app, webRoot);
        }
        closeGracefully(app, context);
        cleanUpWhileListening(app, context);
        await app.ready();
        return Object.assign(app, {context});
    } catch (error) {
        await database.close();
        throw error;
    }
}
