import { createFunctions } from '../backend/src/createFunctions';
import type { ServerServices } from '../backend/src/serverServices';
import { createDevServerServices } from './server/createDevServerServices';
import { defineBareReads } from './server/defineBareReads';
import { getRunningStackAddress } from './stack/emulatorEnvironment';

let services: ServerServices | undefined;
const getServices = () => (services ??= createDevServerServices(getRunningStackAddress()));

export default { ...createFunctions(getServices), bareReads: defineBareReads(getServices) };
