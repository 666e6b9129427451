import type { GetServices } from '../serverServices';

export function createFeedJobs(getServices: GetServices) {
  void getServices;
  return {};
}
