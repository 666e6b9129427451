import type { GetServices } from '../serverServices';

export function createConsoleFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
