import type { GetServices } from '../serverServices';

export function createAnalysisJobs(getServices: GetServices) {
  void getServices;
  return {};
}
