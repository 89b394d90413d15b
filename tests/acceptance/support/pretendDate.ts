import type { BrowserContext } from '@playwright/test';

const shiftTimes = (json, byMs) =>
  json?.replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, (time) =>
    new Date(Date.parse(time) + byMs).toISOString(),
  );

/**
 * Sets the phone's clock to `date`. The server goes by PostgreSQL's clock,
 * which can't be set, so each time is shifted on its way there and back.
 */
export async function pretendDate(context: BrowserContext, date) {
  const aheadMs = Date.parse(date) - Date.now();
  await context.clock.setSystemTime(date);
  await context.route('**/api/**', async (route) => {
    const postData = shiftTimes(route.request().postData(), -aheadMs);
    const response = await route.fetch({ postData });
    await route.fulfill({
      response,
      body: shiftTimes(await response.text(), aheadMs),
    });
  });
}
