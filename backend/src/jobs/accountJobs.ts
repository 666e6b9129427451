import type { GetServices } from '../serverServices';
import { finishInterruptedDeletions } from '../services/accounts/deleteAccount';
import { defineSchedule } from './defineJob';

export function createAccountJobs(getServices: GetServices) {
  return {
    finishAccountDeletions: defineSchedule(getServices, 'finishAccountDeletions', finishInterruptedDeletions, {
      schedule: 'every day 03:30',
      timeoutSeconds: 1800,
    }),
  };
}
