import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;

/** Polls `url` until it replies with a 2xx status, and resolves to the body. */
export async function waitForUrl(url: string): Promise<string> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`no successful reply: url=${url}, timeoutMs=${TIMEOUT_MS}`);
}
