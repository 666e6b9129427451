import type { Entitlement, Receipt } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';

export type BillingServices = Pick<ServerServices, 'firestore' | 'getCurrentTime' | 'appStores'>;

/** `purchases/{hash}`: the store's last answer about a subscription, and the one account that it belongs to. */
export interface Purchase {
  receipt: Receipt;
  userId: string;
  accessExpiresAt: number | null;
  willRenew: boolean;
  /** True once a later purchase supersedes this one, which then never grants access again. */
  isReplaced: boolean;
  /** When the lookup that gave this answer started. */
  checkedAt: number;
  /** When the scheduled job asks the store again; null once the subscription has ended. */
  nextCheckAt: number | null;
}

export const getPurchases = (firestore: Firestore) => getCollection<Purchase>(firestore, 'purchases');

export const getUserPurchases = (firestore: Firestore, userId: string) =>
  getPurchases(firestore).where('userId', '==', userId);

/** A Play token can exceed the length of a document id, so the id is a hash. */
export function getPurchaseReference(firestore: Firestore, { store, purchaseId }: Receipt) {
  return getPurchases(firestore).doc(createHash('sha256').update(`${store}:${purchaseId}`).digest('hex'));
}

export function isPurchaseActive({ accessExpiresAt }: Pick<Purchase, 'accessExpiresAt'>, now: number): boolean {
  return accessExpiresAt !== null && accessExpiresAt > now;
}

export function computeEntitlement(purchases: Purchase[], now: number): Entitlement {
  const activePurchases = purchases.filter((purchase) => isPurchaseActive(purchase, now));
  if (activePurchases.length === 0) return { tier: 'free', proExpiresAt: null, proWillRenew: false };
  return {
    tier: 'pro',
    proExpiresAt: Math.max(...activePurchases.map((purchase) => purchase.accessExpiresAt ?? 0)),
    proWillRenew: activePurchases.some((purchase) => purchase.willRenew),
  };
}
