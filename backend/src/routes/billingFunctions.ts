import type { GetServices } from '../serverServices';

export function createBillingFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
