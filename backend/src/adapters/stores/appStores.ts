import type { StoreId } from '@elsesaid/domain';
import { GoogleAuth } from 'google-auth-library';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config';
import { createAppStoreClient } from './appStoreClient';
import { createPlayStoreClient } from './playStoreClient';
import type { StoreClient } from './storeClient';

export type AppStores = Record<StoreId, StoreClient>;

const storesEnvironmentSchema = z.object({
  APP_ID: z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected a reverse domain name'),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY', { error: 'Expected the text of a .p8 file' }),
});

/** Play is called as the functions' own service account, whose credentials are loaded at the first lookup. */
export function createAppStores(environment: Environment): AppStores {
  const variables = parseEnvironment(storesEnvironmentSchema, environment);
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return {
    appStore: createAppStoreClient({
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: variables.APP_ID,
      issuerId: variables.APP_STORE_ISSUER_ID,
      keyId: variables.APP_STORE_KEY_ID,
      privateKey: createPrivateKey(variables.APP_STORE_PRIVATE_KEY),
    }),
    playStore: createPlayStoreClient({
      apiUrl: 'https://androidpublisher.googleapis.com',
      packageName: variables.APP_ID,
      getAccessToken: () => googleAuth.getAccessToken(),
    }),
  };
}
