import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const ownOrLocal = ["'self'", 'blob:', 'data:'];

/** The web app styles inline, and holds picked photos and its printable summary in the page. */
const setHeaders = helmet({
  // A rescue's other sites may be under the same domain, and are not this server's to rule.
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ownOrLocal,
      fontSrc: ownOrLocal,
      connectSrc: ownOrLocal,
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
});

/** Fastify's plugin for Helmet would work the policy out again for each request. */
export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) =>
  setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined));
