import { refusal, statusOf } from '../../../core/refusals';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import type { Scene } from './scenes';

/**
 * The three looks of a screen that has nothing to show yet: loading, refused
 * and unanswered. `call` matches what it asks for, and `open` leads to it.
 * It ends with the screen loaded, by its own Try again.
 */
export async function waitingLooks(
  phone: Phone,
  scene: Scene,
  { name, call, open },
) {
  let stopStalling;
  const stalled = new Promise((resolve) => (stopStalling = resolve));
  let answer = (route) => route.abort();
  await phone.page.route(call, (route) => stalled.then(() => answer(route)));

  await open();
  await expect(phone.role('progressbar').first()).toBeVisible();
  await scene(phone, `${name}-loading`);

  stopStalling();
  await scene(phone, `${name}-no-connection`, 'No connection');

  // The app asks again by itself for as long as it gets no answer.
  answer = (route) =>
    route.fulfill({
      status: statusOf('rate_limited'),
      json: refusal('rate_limited'),
    });
  await scene(phone, `${name}-error`, 'That didn’t load');

  await phone.page.unroute(call);
  await phone.press('Try again');
}
