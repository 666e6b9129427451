import type { PushRegistration } from '@elsesaid/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createUserStore } from './createUserStore';

interface AlertChoiceState {
  /** True once alerts have been switched on or off on this device. */
  hasChosen: boolean;
  /** A value of `notifyFollowed` that the server does not have yet. */
  pendingChoice: boolean | null;
}

export const useAlertChoiceStore = createUserStore<AlertChoiceState>('alertChoice', () => ({
  hasChosen: false,
  pendingChoice: null,
}));

/** The token that this device gave to an account. It outlasts a sign-out until the server has removed it. */
export const usePushRegistrationStore = create<{ registration: PushRegistration | null }>()(
  persist(() => ({ registration: null as PushRegistration | null }), {
    name: 'device/push/registration',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
