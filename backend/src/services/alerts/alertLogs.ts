import { DAY_MS } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../getCollection';

/** Longer than a story lasts and than a task is retried. */
const ALERT_LOG_RETENTION_MS = 7 * DAY_MS;

export interface AlertLogEntry {
  messageId: string;
  sentAt: number;
  countsTowardLimit: boolean;
}

/** `users/{userId}/alertLogs/recent`, which no client can read. */
export const getAlertLog = (firestore: Firestore, userId: string) =>
  getCollection<{ entries: AlertLogEntry[] }>(firestore, `users/${userId}/alertLogs`).doc('recent');

const MAX_DAILY_ALERT_COUNT = 3;

/** Returns the log with `newEntry`, or null if the user already has the message or has reached the daily limit. */
export function appendAlertLogEntry(entries: AlertLogEntry[], newEntry: AlertLogEntry): AlertLogEntry[] | null {
  if (entries.some((entry) => entry.messageId === newEntry.messageId)) return null;
  const isNewerThan = (entry: AlertLogEntry, ageMs: number) => newEntry.sentAt - entry.sentAt < ageMs;
  const dailyCount = entries.filter((entry) => entry.countsTowardLimit && isNewerThan(entry, DAY_MS)).length;
  if (newEntry.countsTowardLimit && dailyCount >= MAX_DAILY_ALERT_COUNT) return null;
  return [...entries.filter((entry) => isNewerThan(entry, ALERT_LOG_RETENTION_MS)), newEntry];
}
