import { create } from 'zustand';

/** Holds the latest deep link until the signed-in navigator can open it, which may be after a sign-in. */
export const usePendingLinkStore = create<{ url: string | null }>(() => ({ url: null }));

export function receiveLink(url: string): void {
  usePendingLinkStore.setState({ url });
}

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ url: null });
}
