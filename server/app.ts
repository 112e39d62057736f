import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { serveApi } from './api';
import { appleService } from './auth/apple';
import { watchOpenCards } from './changes/lapsedCards';
import type { Context } from './context';
import type { Db } from './db/tables';
import { BODY_MEGABYTES, describeError, Mismatch } from './errors';
import { healthCheck } from './health';
import { createMailer } from './mail';
import { servePages } from './pages';
import type { Settings } from './settings';
import { News } from './sync/News';
import { serveWebApp } from './web';

export const CALLS_PER_MINUTE = 3000;

export interface AppOptions extends Partial<Settings> {
  db: Db;
  now?: () => number;
  callsPerMinute?: number;
  log?: (line: string) => void;
}

/** The API, and the web app if there is a `webDir`. The caller opens and closes the database. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { db, now = Date.now, publicUrl, apple, webDir, log = console.error } = options;
  const news = new News();
  const context: Context = {
    db,
    news,
    now,
    publicUrl,
    inviteOnly: options.inviteOnly,
    operatorContact: options.operatorContact,
    mailer: options.mail && (await createMailer(options.mail, log)),
    checkHealth: healthCheck(db, options.databaseUrl ? undefined : options.dataDir),
    apple: apple && appleService(apple, log),
  };

  function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { status, code, message } = describeError(error);
    // The route's pattern and the stack only: a URL, header, body or database detail may hold a secret.
    if (status >= 500 && !(error instanceof Mismatch))
      log(`${request.method} ${request.routeOptions.url}: ${Object(error).stack}`);
    reply.code(status).send({ code, message });
  }

  const app = Fastify({
    bodyLimit: BODY_MEGABYTES * 2 ** 20,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy,
    exposeHeadRoutes: true,
    // While it stops, the server still answers on the connections that it has, and then closes them.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.addHook('preClose', async () => news.close());
  // Calls whose phones have hung up may still be using the database.
  app.addHook('onClose', () => news.lulls.next());
  if (options.databaseUrl) {
    app.addHook('onClose', await (await import('./sync/postgresRelay')).relayNews(news, options.databaseUrl));
  }
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError({ statusCode: 404 }, request, reply));
  app.register((api) => serveApi(api, context, options.callsPerMinute ?? CALLS_PER_MINUTE));
  servePages(app, options);
  if (webDir) app.register((web) => serveWebApp(web, webDir));
  let stopWatching: (() => Promise<void>) | undefined;
  app.addHook('onListen', async () => void (stopWatching = watchOpenCards(context, log)));
  app.addHook('onClose', async () => stopWatching?.());
  await app.ready();
  return app;
}
