import { readSettings } from '../settings';
import { startTestServer } from '../testing/server';

const FILES = ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json'];
const FINGERPRINT = Array(32).fill('0A').join(':');

async function fetched(environment, urls) {
  const { apple, android, operatorContact } = readSettings(environment);
  const server = await startTestServer({ apple, android, operatorContact });
  const replies = await Promise.all(urls.map((url) => server.app.inject(url)));
  await server.close();
  return replies;
}

test('the apps that the operator names may open invites, and no other page', async () => {
  const environment = {
    APPLE_CLIENT_ID: 'com.example.golf',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_APP_ID: 'com.example.golf',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  };
  const [apple, android] = await fetched(environment, FILES);
  expect(apple.headers['content-type']).toContain('application/json');
  expect(apple.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.golf'], components: expect.arrayContaining([{ '/': '/join/*' }]) },
  ]);
  expect(apple.body).not.toContain('/round/');
  expect(android.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.golf',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('a server vouches for no app unless it is told to', async () => {
  const replies = await fetched({ APPLE_CLIENT_ID: 'com.example.golf' }, FILES);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([404, 404]);
});

test('the privacy page needs no account, and gives the operator’s contact as text', async () => {
  const [page] = await fetched({ OPERATOR_CONTACT: 'Pat <pat@example.com>' }, ['/privacy']);
  expect(page.headers['content-type']).toContain('text/html');
  expect(page.body).toContain('Pat &#60;pat@example.com&#62;');
});
