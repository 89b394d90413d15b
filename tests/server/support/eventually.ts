import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, and resolves to what it returns. */
export async function eventually(check, patienceMs = 40_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
