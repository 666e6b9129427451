import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { respondWith, startTestWebServer, TEST_USER_AGENT } from '../../../test/startTestWebServer';

const LIMITS = { maxBytes: 1000, timeoutMs: 10_000 };

describe('fetchText', () => {
  it('sends the user agent', async () => {
    const { origin, requests, webClient } = await startTestWebServer({ '/': 'text' });
    await webClient.fetchText(origin, LIMITS);
    expect(requests[0].headers['user-agent']).toBe(TEST_USER_AGENT);
  });

  it('follows a redirect and reports the final URL', async () => {
    const { origin, webClient } = await startTestWebServer({
      '/': respondWith(301, { location: '/new' }),
      '/new': 'text',
    });
    expect(await webClient.fetchText(origin, LIMITS)).toMatchObject({ url: `${origin}/new`, text: 'text' });
  });

  it('decodes the body with the charset of the response', async () => {
    const route = respondWith(200, { 'content-type': 'text/xml; charset=ISO-8859-1' }, Buffer.from('Café', 'latin1'));
    const { origin, webClient } = await startTestWebServer({ '/': route });
    expect((await webClient.fetchText(origin, LIMITS)).text).toBe('Café');
  });

  it.each([
    { name: 'a body over the limit', route: 'x'.repeat(1001), expected: 'tooLarge' },
    {
      name: 'a body that decompresses past the limit',
      route: respondWith(200, { 'content-encoding': 'gzip' }, gzipSync('x'.repeat(100_000))),
      expected: 'tooLarge',
    },
    { name: 'a redirect loop', route: respondWith(302, { location: '/' }), expected: 'tooManyRedirects' },
    {
      name: 'a redirect to FTP',
      route: respondWith(302, { location: 'ftp://feeds.example/' }),
      expected: 'unsupportedUrl',
    },
    { name: 'a dropped connection', route: (request) => request.socket.destroy(), expected: 'unreachable' },
  ])('rejects $name as $expected', async ({ route, expected }) => {
    const { origin, webClient } = await startTestWebServer({ '/': route });
    await expect(webClient.fetchText(origin, LIMITS)).rejects.toMatchObject({ code: expected });
  });

  it.each([
    { name: 'a silent response', route: () => {} },
    { name: 'a body that never ends', route: (_, response) => response.write('<rss>') },
  ])('times out on $name', async ({ route }) => {
    const { origin, webClient } = await startTestWebServer({ '/': route });
    await expect(webClient.fetchText(origin, { ...LIMITS, timeoutMs: 100 })).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('a private address outside allowedOrigins', () => {
  const hostCases = [
    { name: 'an IP address', host: '127.0.0.1' },
    { name: 'a name that resolves to one', host: 'localhost' },
    { name: 'a decimal IP address', host: '2130706433' },
    { name: 'an IPv4-mapped address', host: '[::ffff:127.0.0.1]' },
  ];

  async function startPrivateServer(host) {
    const { origin, requests } = await startTestWebServer({ '/': 'private' });
    return { url: origin.replace('127.0.0.1', host), requests };
  }

  it.each(hostCases)('is never requested as $name', async ({ host }) => {
    const { url, requests } = await startPrivateServer(host);
    const { webClient } = await startTestWebServer();
    await expect(webClient.fetchText(url, LIMITS)).rejects.toMatchObject({ code: 'privateAddress' });
    expect(requests).toEqual([]);
  });

  it.each(hostCases)('is never requested through a redirect to $name', async ({ host }) => {
    const { url, requests } = await startPrivateServer(host);
    const { origin, webClient } = await startTestWebServer({ '/': respondWith(302, { location: url }) });
    await expect(webClient.fetchText(origin, LIMITS)).rejects.toMatchObject({ code: 'privateAddress' });
    expect(requests).toEqual([]);
  });
});
