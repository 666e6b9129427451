import type { GetServices } from '../serverServices';

export function createCampaignFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
