import type { GetServices } from '../serverServices';

export function createBillingJobs(getServices: GetServices) {
  void getServices;
  return {};
}
