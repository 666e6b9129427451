import { MINUTE_MS } from '@elsesaid/domain';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { STARTING_OUTLETS } from '../../backend/src/services/outlets/startingOutlets';
import { seedOutlets } from '../../backend/src/services/outlets/seedOutlets';
import { seedTopics } from '../../backend/src/services/topics/seedTopics';
import { seedSampleCampaigns } from '../server/campaigns/seedSampleCampaigns';
import { createDevServerServices } from '../server/createDevServerServices';
import { createInbox } from '../server/inbox';
import { clearOutdatedNews } from '../server/news/clearOutdatedNews';
import { createNewsSource, ROBOTS_TEXT } from '../server/news/createNewsSource';
import { createFakePushApp } from '../server/push/fakePushApp';
import { createFakeStoreApp } from '../server/store/createFakeStoreApp';
import { createTestControls } from '../server/testControls';
import { createTestLogin, TEST_LOGINS } from '../server/testLogins';
import { checkPortsAreFree, checkPrograms } from './checkPrerequisites';
import { getEmulatorEnvironment } from './emulatorEnvironment';
import { runFirstIngestion } from './runFirstIngestion';
import { getStackAddress, getStackPorts, LOOPBACK_HOST } from './stackAddress';
import { startEmulators } from './startEmulators';

// A test process can be busy for longer than Node's default of 5 seconds, and would then reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 10 * MINUTE_MS;

interface StackOptions {
  /** The address at which clients reach the stack. */
  host: string;
  portBase: number;
  exportDirectory: string | null;
  isLive?: boolean;
  replayPath?: string;
  hasTestControls?: boolean;
  printLine: (line: string) => void;
}

/** Starts the emulators, the inbox and the dev server, and resolves when the first stories are analysed. */
export async function startStack({
  host,
  portBase,
  exportDirectory,
  isLive,
  replayPath,
  hasTestControls,
  printLine,
}: StackOptions) {
  const address = getStackAddress(host, portBase);
  const ports = getStackPorts(portBase);
  const bindHost = host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  await checkPrograms();
  await checkPortsAreFree(bindHost, ports);

  Object.assign(process.env, getEmulatorEnvironment(host, portBase), { ELSESAID_LIVE: String(isLive) });
  const services = createDevServerServices(address);
  const news = createNewsSource({ baseUrl: `${address.devServerUrl}/news`, replayPath });
  const inbox = createInbox((email, code) => printLine(`Sign-in code for ${email}: ${code}`));
  const devServer = new Hono()
    .use(cors())
    .get('/robots.txt', (context) => context.text(ROBOTS_TEXT))
    .route('/news', news.app)
    .route('/push', createFakePushApp())
    .route('/store', createFakeStoreApp());
  if (hasTestControls)
    devServer.route('/inbox', inbox.app).route('/controls', createTestControls(services, address.devServerUrl));
  serve({
    fetch: devServer.fetch,
    hostname: bindHost,
    port: ports.devServer,
    overrideGlobalObjects: false,
    serverOptions: { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
  });
  inbox.smtpServer.listen(ports.smtp, LOOPBACK_HOST);

  printLine('Starting the Firebase emulators…');
  await startEmulators({ address, bindHost, exportDirectory });

  printLine('Reading the feeds…');
  await Promise.all([seedOutlets(services, isLive ? STARTING_OUTLETS : news.outlets), seedTopics(services)]);
  if (!isLive && !replayPath && (await clearOutdatedNews(services)))
    printLine('Publishing the sample news anew for today…');
  await runFirstIngestion(services);
  await seedSampleCampaigns(services);
  for (const login of TEST_LOGINS) await createTestLogin(services, address.devServerUrl, login);
  return { address, services, devServer };
}
