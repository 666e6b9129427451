import type { GetServices } from '../serverServices';

export function createAlertJobs(getServices: GetServices) {
  void getServices;
  return {};
}
