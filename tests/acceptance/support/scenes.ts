import path from 'node:path';
import axe from 'axe-core';
import { expect, test as base } from './fixtures';
import type { Phone } from './Phone';

/** Waits for `phrases`, scrolls to the first, and takes the screen as that scene. */
export type Scene = (phone: Phone, name: string, ...phrases) => Promise<void>;

/** Resolves once the page has stayed the same for several frames. */
const settled = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let last, still = 0; still < 5; ) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      const fading = document
        .getAnimations()
        .some((each) => each instanceof CSSTransition);
      still = now === last && !fading ? still + 1 : 0;
      last = now;
    }
  });

async function seriousViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/**
 * The files of scenes/ walk through the app and name each look on the way.
 * `npm test` audits every scene; `npm run screenshots` photographs it.
 */
export const test = base.extend<{ photograph: boolean; scene: Scene }>({
  photograph: [false, { option: true }],

  scene: ({ photograph, viewport }, provide, { project }) =>
    provide(async (phone, name, ...phrases) => {
      const { page } = phone;
      await phone.sees(...phrases);
      if (phrases[0]) {
        await phone
          .text(phrases[0])
          .evaluateAll(([first]) =>
            first?.scrollIntoView({ block: 'nearest' }),
          );
      }
      await page.mouse.move(0, 0);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await settled(page);
        if (photograph) {
          const folder = `${viewport.width}-${colorScheme}`;
          await page.screenshot({
            path: path.join(project.outputDir, folder, `${name}.png`),
          });
        } else {
          expect
            .soft(await seriousViolations(page), `${name}, ${colorScheme}`)
            .toEqual([]);
        }
      }
    }),
});
