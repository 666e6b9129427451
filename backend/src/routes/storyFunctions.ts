import type { GetServices } from '../serverServices';

export function createStoryFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
