import type { FastifyInstance } from 'fastify';
import { SHARED_LINKS } from '@/contract/appLinks';
import type { Settings } from '../settings';
import { privacyPage } from './privacy';

/** What the phones and their stores ask of a server: a privacy page, and which apps may open its links. */
export function servePages(
  app: FastifyInstance,
  { apple, android, operatorContact }: Partial<Settings>,
): void {
  app.get('/privacy', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'")
      .send(privacyPage(operatorContact)),
  );
  if (apple?.teamId) {
    const appIDs = apple.clientIds.map((id) => `${apple.teamId}.${id}`);
    const components = SHARED_LINKS.map((link) => ({ '/': `/${link}/*` }));
    app.get('/.well-known/apple-app-site-association', async () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }
  if (android) {
    app.get('/.well-known/assetlinks.json', async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.appId,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ]);
  }
}
