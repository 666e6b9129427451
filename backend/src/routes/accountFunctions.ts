import type { GetServices } from '../serverServices';

export function createAccountFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
