import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@/contract/refusal';
import { authenticator, type Session } from './auth/sessions';
import type { Context } from './context';
import { checkProtocol } from './protocol';
import { routes } from './routes';

declare module 'fastify' {
  interface FastifyInstance {
    authenticate: ReturnType<typeof authenticator>;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

/** Every body is read as JSON, whatever it is labelled: a bearer token leaves no cross-site form to fear. */
function readBodiesAsJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, undefined);
    else parseJson(request, text, done);
  });
}

export async function serveApi(
  api: FastifyInstance,
  context: Context,
  callsPerMinute: number,
): Promise<void> {
  await api.register(compress, {
    threshold: 500,
    // Up to here a stream and another thread cost more than they save.
    syncThreshold: 65_536,
    encodings: ['gzip'],
    requestEncodings: ['gzip', 'identity'],
  });
  await api.register(rateLimit, { global: false, cache: 50_000 });
  readBodiesAsJson(api);
  api.decorateRequest('session', null);

  const authenticate = authenticator(context);
  const countCall = api.createRateLimit({
    max: callsPerMinute,
    timeWindow: millisecondsInMinute,
    keyGenerator: (request) => request.session?.tokenHash ?? request.ip,
  });
  api.decorate('authenticate', authenticate);

  for (const route of routes) {
    api.route({
      method: route.method,
      url: route.path,
      // Runs before the body is read, so that a stranger's body never is.
      async onRequest(request: FastifyRequest, reply: FastifyReply) {
        reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
        // A reply that is streamed would otherwise have no type.
        reply.type('application/json; charset=utf-8');
        checkProtocol(request);
        if (!route.open) request.session = await authenticate(request.headers.authorization);
        if (request.session?.roundIds && !route.byLink) {
          throw new Refusal('not_allowed', 'A link cannot do that. Sign in with an account.');
        }
        if (route.path === '/health') return;
        const calls = await countCall(request);
        if (calls.isAllowed || !calls.isExceeded) return;
        reply.header('retry-after', calls.ttlInSeconds);
        throw new Refusal('too_many', 'Too many calls. Wait a minute, then try again.');
      },
      handler: async (request, reply) =>
        (await route.handle(context, request, request.session as Session, reply)) ?? {},
    });
  }
}
