import { listFeeds } from '../src/services/feeds/manageFeeds';
import { pollFeed } from '../src/services/feeds/pollFeed';
import { seedOutlets } from '../src/services/outlets/seedOutlets';
import { createTestServices } from './createTestServices';
import { startTestWebServer } from './startTestWebServer';

/** An RSS document with one item per object, whose keys are element names and whose values are markup. */
export function renderRss(...items) {
  const renderElements = (item) => Object.entries(item).map(([name, value]) => `<${name}>${value}</${name}>`);
  const body = items.map((item) => `<item>${renderElements(item).join('')}</item>`).join('');
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>Northwire</title>${body}</channel></rss>`;
}

/** The outlet `northwire` on a loopback server, with a world feed at `/feed` and a general one at `/all`. */
export async function startTestOutlet(clientOptions) {
  const server = await startTestWebServer({}, clientOptions);
  const services = createTestServices({ webClient: server.webClient });
  const definition = {
    id: 'northwire',
    name: 'Northwire',
    domains: ['127.0.0.1'],
    isFullTextAllowed: true,
    feeds: [
      { url: `${server.origin}/feed`, category: 'world' },
      { url: `${server.origin}/all`, category: null },
    ],
  };
  await seedOutlets(services, [definition]);
  const readFeed = async (path = '/feed') => (await listFeeds(services)).find(({ url }) => url.endsWith(path));
  const feedIds = { '/feed': (await readFeed()).id, '/all': (await readFeed('/all')).id };
  return {
    ...server,
    services,
    definition,
    readFeed,
    readArticles: async () => (await services.firestore.collection('articles').get()).docs.map((doc) => doc.data()),
    /** Serves `route` at `path` and polls that feed. */
    poll(route, path = '/feed') {
      server.routes[path] = route;
      return pollFeed(services, { feedId: feedIds[path] });
    },
  };
}
