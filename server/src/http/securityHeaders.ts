import type {FastifyInstance} from 'fastify';
import helmet from 'helmet';

const securityHeaders = helmet({
    // Not helmet's defaults: their upgrade-insecure-requests would break a server on a plain-HTTP home network.
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            // react-native-web writes inline styles. A picked photo is a data: or blob: address until it is uploaded.
            styleSrc: ["'self'", "'unsafe-inline'"],
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'data:', 'blob:'],
            fontSrc: ["'self'", 'data:'],
            objectSrc: ["'none'"],
            baseUri: ["'none'"],
            formAction: ["'self'"],
            frameAncestors: ["'none'"],
        },
    },
    strictTransportSecurity: {includeSubDomains: false},
    // Browsers ignore these two on plain HTTP, and complain about them on the console.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
});

/** Helmet is called directly because its Fastify plugin builds the policy anew for every request. */
export function addSecurityHeaders(app: FastifyInstance): void {
    app.addHook('onRequest', (request, reply, done) => securityHeaders(request.raw, reply.raw, () => done()));
}
