import { activityInputSchema } from '@elsesaid/domain';
import type { GetServices } from '../serverServices';
import { recordActivity } from '../services/campaigns/recordActivity';
import { defineUserCallable } from './defineCallable';

export function createCampaignFunctions(getServices: GetServices) {
  return {
    recordActivity: defineUserCallable(activityInputSchema, async (input, userId) => ({
      activity: await recordActivity(getServices(), userId, input),
    })),
  };
}
