import type { FastifyHelmetOptions } from '@fastify/helmet';
import { isServedOverHttps, type Config } from '../core/config';

/** Helmet's defaults, without the headers that break or warn on a plain-HTTP origin. */
export function getHelmetOptions(config: Config): FastifyHelmetOptions {
  const isHttps = isServedOverHttps(config);
  return {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    referrerPolicy: { policy: 'same-origin' },
  };
}
