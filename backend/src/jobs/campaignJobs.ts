import type { GetServices } from '../serverServices';
import { closeExpiredCampaigns } from '../services/campaigns/closeExpiredCampaigns';
import { defineSchedule } from './defineJob';

export function createCampaignJobs(getServices: GetServices) {
  return {
    // Midnight falls on a quarter hour of UTC in every time zone.
    closeExpiredCampaigns: defineSchedule(getServices, 'closeExpiredCampaigns', closeExpiredCampaigns, {
      schedule: '*/15 * * * *',
    }),
  };
}
