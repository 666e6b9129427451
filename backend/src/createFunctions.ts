import { onInit } from 'firebase-functions/core';
import { createAccountJobs } from './jobs/accountJobs';
import { createAlertJobs } from './jobs/alertJobs';
import { createAnalysisJobs } from './jobs/analysisJobs';
import { createBillingJobs } from './jobs/billingJobs';
import { createCampaignJobs } from './jobs/campaignJobs';
import { createFeedJobs } from './jobs/feedJobs';
import { createStoryJobs } from './jobs/storyJobs';
import { createWidgetJobs } from './jobs/widgetJobs';
import { createAccountFunctions } from './routes/accountFunctions';
import { createBillingFunctions } from './routes/billingFunctions';
import { createCampaignFunctions } from './routes/campaignFunctions';
import { createConsoleFunctions } from './routes/consoleFunctions';
import { createSignInFunctions } from './routes/signInFunctions';
import { createSiteFunctions } from './routes/siteFunctions';
import { createStoryFunctions } from './routes/storyFunctions';
import { createWidgetFunctions } from './routes/widgetFunctions';
import type { ServerServices } from './serverServices';

/**
 * Defines every Cloud Function. `createServices` runs when an instance starts, not while the CLI lists the functions,
 * because secrets are absent then.
 */
export function createFunctions(createServices: () => ServerServices) {
  let services: ServerServices;
  onInit(() => {
    services = createServices();
  });
  const getServices = () => services;

  return {
    ...createAccountFunctions(getServices),
    ...createBillingFunctions(getServices),
    ...createCampaignFunctions(getServices),
    ...createConsoleFunctions(getServices),
    ...createSignInFunctions(getServices),
    ...createSiteFunctions(getServices),
    ...createStoryFunctions(getServices),
    ...createWidgetFunctions(getServices),
    ...createAccountJobs(getServices),
    ...createAlertJobs(getServices),
    ...createAnalysisJobs(getServices),
    ...createBillingJobs(getServices),
    ...createCampaignJobs(getServices),
    ...createFeedJobs(getServices),
    ...createStoryJobs(getServices),
    ...createWidgetJobs(getServices),
  };
}
