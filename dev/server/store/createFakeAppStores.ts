import { generateKeyPairSync } from 'node:crypto';
import { createAppStoreClient } from '../../../backend/src/adapters/stores/appStoreClient';
import type { AppStores } from '../../../backend/src/adapters/stores/appStores';
import { createPlayStoreClient } from '../../../backend/src/adapters/stores/playStoreClient';
import { FAKE_APP_ID } from './fakePurchase';

/** The production store clients, pointed at the fake stores under `/store` of `devServerUrl`. */
export function createFakeAppStores(devServerUrl: string): AppStores {
  return {
    appStore: createAppStoreClient({
      productionUrl: `${devServerUrl}/store/apple/production`,
      sandboxUrl: `${devServerUrl}/store/apple/sandbox`,
      bundleId: FAKE_APP_ID,
      issuerId: 'dev-issuer',
      keyId: 'dev-key',
      privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey,
    }),
    playStore: createPlayStoreClient({
      apiUrl: `${devServerUrl}/store/play`,
      packageName: FAKE_APP_ID,
      getAccessToken: async () => 'dev-access-token',
    }),
  };
}
