import { accountDeletionInputSchema, pushDeviceSchema, pushRegistrationSchema } from '@elsesaid/domain';
import type { GetServices } from '../serverServices';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { registerPushDevice, unregisterPushDevice } from '../services/alerts/pushDevices';
import { definePublicCallable, defineUserCallable } from './defineCallable';

export function createAccountFunctions(getServices: GetServices) {
  return {
    deleteAccount: defineUserCallable(accountDeletionInputSchema, (_input, userId) =>
      deleteAccount(getServices(), userId),
    ),
    registerPushDevice: defineUserCallable(pushDeviceSchema, (device, userId) =>
      registerPushDevice(getServices(), userId, device),
    ),
    // Public, because a phone that signed out while offline has no ID token later. The push token is its credential.
    unregisterPushDevice: definePublicCallable(pushRegistrationSchema, (registration) =>
      unregisterPushDevice(getServices(), registration),
    ),
  };
}
