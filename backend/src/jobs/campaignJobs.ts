import type { GetServices } from '../serverServices';

export function createCampaignJobs(getServices: GetServices) {
  void getServices;
  return {};
}
