import type { GetServices } from '../serverServices';

export function createAccountJobs(getServices: GetServices) {
  void getServices;
  return {};
}
