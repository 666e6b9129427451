import { createFunctions } from '../backend/src/createFunctions';
import { createDevServerServices } from './server/createDevServerServices';
import { getRunningStackAddress } from './stack/emulatorEnvironment';

export default createFunctions(() => createDevServerServices(getRunningStackAddress()));
