import { expect, it } from 'vitest';
import { createAppStores } from './appStores';

it('names each missing or invalid variable', () => {
  const environment = { APP_ID: 'app.elsesaid', APP_STORE_KEY_ID: 'key', APP_STORE_PRIVATE_KEY: 'AuthKey.p8' };
  expect(() => createAppStores(environment)).toThrow(
    'APP_STORE_ISSUER_ID is required; APP_STORE_PRIVATE_KEY is invalid: Expected the text of a .p8 file',
  );
});
