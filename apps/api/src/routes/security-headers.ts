import type { FastifyHelmetOptions } from '@fastify/helmet';

const ownOrLocal = ["'self'", 'blob:', 'data:'];

/** The web app styles inline, and holds picked photos and its printable summary in the page. */
export const securityHeaders: FastifyHelmetOptions = {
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
};
