import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { screenRoots } from '@/contract/screens';

/** The export puts a hash of the content in a file's name, so such a file never changes. */
const HASHED_NAME = /[.-][\da-f]{32}[.@][^/\\]*$/;

export async function serveWebApp(web: FastifyInstance, root: string): Promise<void> {
  await web.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which breaks a server on the clubhouse network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers complain of these two over plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  await web.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, file) {
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  for (const path of screenRoots.flatMap((screen) => [`/${screen}`, `/${screen}/*`])) {
    web.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
}
