import type { ServerServices } from '../../serverServices';
import { getCampaigns } from './campaignCollections';
import { closeCampaign } from './editCampaigns';

const MAX_CLOSED_PER_RUN = 100;

export async function closeExpiredCampaigns(
  services: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
): Promise<void> {
  const { docs } = await getCampaigns(services.firestore)
    .where('state', '==', 'active')
    .where('closesAt', '<=', services.getCurrentTime())
    .orderBy('closesAt')
    .limit(MAX_CLOSED_PER_RUN)
    .get();
  for (const snapshot of docs) await closeCampaign(services, snapshot.data());
}
