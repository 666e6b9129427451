import type { ServerServices } from '../../serverServices';

/** Its path ends with a slash. */
export const getConsoleUrl = ({ settings }: Pick<ServerServices, 'settings'>) =>
  new URL(`${settings.functionsUrl}/console/`);
