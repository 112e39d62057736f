import { parseServer } from './serverAddress';

test.each([
  ['golf.example.com', 'https://golf.example.com'],
  [' Golf.Example.com/ \n', 'https://golf.example.com'],
  ['HTTPS://golf.example.com:443/round/1?x=1', 'https://golf.example.com'],
  ['golf.example.com:8443', 'https://golf.example.com:8443'],
  ['10.example.com', 'https://10.example.com'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['http://172.16.0.9', 'http://172.16.0.9'],
  ['https://10.0.0.9', 'https://10.0.0.9'],
  ['clubhouse.local:8080', 'http://clubhouse.local:8080'],
  ['clubhouse:8080', 'http://clubhouse:8080'],
  ['http://[fd00::1]:8080', 'http://[fd00::1]:8080'],
])('%j is %s', (typed, server) => {
  expect(parseServer(typed)).toEqual({ server });
});

test.each([
  'http://golf.example.com',
  'http://203.0.113.9:8080',
  'http://172.32.0.1',
  'http://192.168.1.20.example.com',
  'http://3405803785',
  'http://[2001:db8::1]',
])('%s would send a password across the internet unencrypted', (typed) => {
  expect(parseServer(typed).problem).toContain('must use https');
});

test.each([
  '',
  'my golf club',
  'ana@example.com',
  'https://golf.example.com@other.example',
  'ftp://golf.example.com',
  'golf.example.com:port',
  // The first o is Cyrillic.
  'gоlf.example.com',
])('%j is no address', (typed) => {
  expect(parseServer(typed).problem).toContain('such as golf.example.com');
});
