import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
