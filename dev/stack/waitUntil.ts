import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

export async function waitUntil(description: string, isDone: () => boolean | Promise<boolean>, timeoutMs: number) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
