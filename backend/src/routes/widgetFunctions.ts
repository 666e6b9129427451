import type { GetServices } from '../serverServices';

export function createWidgetFunctions(getServices: GetServices) {
  void getServices;
  return {};
}
