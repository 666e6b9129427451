import { emailSchema } from '@elsesaid/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseEnvironment } from '../src/config';
import { parseInput } from '../src/routes/parseInput';
import type { ServerServices } from '../src/serverServices';
import { grantEditorRole, revokeEditorRole } from '../src/services/editors/editorRole';
import { seedOutlets } from '../src/services/outlets/seedOutlets';
import { STARTING_OUTLETS } from '../src/services/outlets/startingOutlets';
import { readIndexHead } from '../src/services/stories/clusterIndex/readIndex';
import { rebuildIndex } from '../src/services/stories/clusterIndex/rebuildIndex';
import { seedTopics } from '../src/services/topics/seedTopics';

type OperatorServices = Pick<ServerServices, 'firestore' | 'auth' | 'getCurrentTime'>;
/** Resolves to the line to print. */
type OperatorCommand = (services: OperatorServices, argument: string) => Promise<string>;

const USAGE = 'Usage: npm run operate -- seed | grant-editor EMAIL | revoke-editor EMAIL | rebuild-index';

const COMMANDS: Record<string, OperatorCommand> = {
  seed: async (services) => {
    await Promise.all([seedOutlets(services, STARTING_OUTLETS), seedTopics(services)]);
    return 'Stored the starting outlets, feeds and topics that were missing';
  },
  'grant-editor': async (services, email) => {
    await grantEditorRole(services, parseInput(emailSchema, email));
    return `Granted the editor role to ${email}`;
  },
  'revoke-editor': async (services, email) => {
    await revokeEditorRole(services, parseInput(emailSchema, email));
    return `Revoked the editor role of ${email}`;
  },
  'rebuild-index': async (services) => {
    await rebuildIndex(services, await readIndexHead(services));
    return 'Rebuilt the cluster index';
  },
};

async function runOperatorCommand([commandName = '', argument = '', ...extraArguments]: string[]): Promise<void> {
  const runCommand = Object.hasOwn(COMMANDS, commandName) && COMMANDS[commandName];
  if (!runCommand || extraArguments.length > 0) throw new Error(USAGE);
  // The project is never inferred from the credentials, so that a command cannot reach the wrong one.
  const { GCLOUD_PROJECT: projectId } = parseEnvironment(z.object({ GCLOUD_PROJECT: z.string().min(1) }), process.env);
  const app = initializeApp({ projectId });
  try {
    const services = { firestore: getFirestore(app), auth: getAuth(app), getCurrentTime: Date.now };
    console.log(`${await runCommand(services, argument)} (project ${projectId})`);
  } finally {
    await deleteApp(app);
  }
}

runOperatorCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
