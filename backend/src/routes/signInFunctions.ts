import type { GetServices } from '../serverServices';

export function createSignInFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
