import { networkInterfaces } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { TEST_LOGINS } from '../server/testLogins';
import { DATA_DIRECTORY, getWorkDirectory } from './paths';
import { runExpo } from './runExpo';
import { runSchedulesPeriodically } from './runSchedules';
import { runWithShutdown, shutDown } from './shutdown';
import { DEV_PORT_BASE, getStackPorts, LOOPBACK_HOST, type StackAddress } from './stackAddress';
import { startStack } from './startStack';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network: this computer has no IPv4 address besides loopback.');
  return lanAddress.address;
}

function describeStack({ host, portBase, functionsUrl, devServerUrl }: StackAddress): string {
  return `
Elsesaid is running. Ctrl-C stops everything.

  App             http://${host}:${getStackPorts(portBase).expo}
  Editor console  ${functionsUrl}/console/
  Public pages    ${functionsUrl}/site/
  Fake store      ${devServerUrl}/store
  Fake push       ${devServerUrl}/push
  Server log      ${join(getWorkDirectory(portBase), 'emulators.log')}

  Test logins     ${TEST_LOGINS.map(({ email }) => email).join(', ')}
                  Any other address works too. Each code is printed here.
`;
}

runWithShutdown(async () => {
  const { lan, live, replay } = parseArgs({
    options: { lan: { type: 'boolean' }, live: { type: 'boolean' }, replay: { type: 'string' } },
  }).values;
  if (live && replay) throw new Error('--live and --replay cannot be combined.');

  const host = lan ? findLanAddress() : LOOPBACK_HOST;
  const portBase = Number(process.env.ELSESAID_PORT_BASE ?? DEV_PORT_BASE);
  const sourceName = replay ? `replay-${basename(replay)}` : live ? 'live' : 'sample';
  const { address } = await startStack({
    host,
    portBase,
    // Stored feed and article URLs hold the host and port, so each address has data of its own.
    exportDirectory: join(DATA_DIRECTORY, `${sourceName}-${host}-${portBase}`),
    isLive: live,
    replayPath: replay && resolve(process.env.INIT_CWD ?? '.', replay),
    printLine: console.log,
  });
  runSchedulesPeriodically(address);
  console.log(describeStack(address));
  await runExpo(address);
  await shutDown(0);
});
