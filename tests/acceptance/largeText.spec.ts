import { TEST_LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { openKey } from './support/moves';
import type { Phone } from './support/Phone';

test.use({ viewport: { width: 320, height: 568 } });

/**
 * A browser has no setting for the size of an app's text, so this doubles
 * running text by hand, and lists what then reaches beyond its container.
 */
const cutOffAtDoubleSize = (phone: Phone) =>
  phone
    .text(/./)
    .and(phone.frame.locator('[dir=auto]'))
    .evaluateAll((texts) => {
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const size = parseFloat(fontSize);
        if (size < 14 || size >= 24) continue;
        text.style.fontSize = `calc(2 * ${fontSize})`;
        text.style.lineHeight = `calc(2 * ${lineHeight})`;
      }
      const end = (element) =>
        Math.round(element.getBoundingClientRect().right);
      return texts
        .filter(
          (text) => end(text) > Math.min(end(text.parentElement), innerWidth),
        )
        .map((text) => text.textContent);
    });

test('no text is cut off at 200% on the smallest phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ email: TEST_LOGINS.host });
  async function expectWhole(words) {
    await phone.sees(words);
    expect.soft(await cutOffAtDoubleSize(phone), String(words)).toEqual([]);
  }

  await expectWhole('Alfama loft');
  await openKey(phone, 'Alfama loft');
  await expectWhole('See all in History');
  await phone.press('Choose partner');
  await expectWhole(/partners within/);
  await phone.press('Back', 'Back');
  await phone.openTab('History');
  await expectWhole(/Studio 3B picked up/);
  await phone.openTab('Account');
  await expectWhole(/^Host$/);
  await phone.press(/^Plans/);
  await expectWhole('€79 a month');
});
