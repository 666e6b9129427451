import type { GetServices } from '../serverServices';

export function createSiteFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
