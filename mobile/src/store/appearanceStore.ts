import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { AppearancePreference } from '../platform/device';

/** A setting of the device, so it outlasts a sign-out. */
export const useAppearanceStore = create<{ preference: AppearancePreference }>()(
  persist(() => ({ preference: 'system' as AppearancePreference }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearancePreference(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}
