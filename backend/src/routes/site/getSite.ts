import type { Site } from '@elsesaid/landing';
import type { ServerServices } from '../../serverServices';

export function getSite({ settings }: Pick<ServerServices, 'settings'>): Site {
  return { url: `${settings.functionsUrl}/site`, operator: settings.operator };
}
