import type { GetServices } from '../serverServices';

export function createStoryJobs(getServices: GetServices) {
  void getServices;
  return {};
}
