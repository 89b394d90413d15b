import { expect, type Frame, type Page } from '@playwright/test';

/** A browser phone as its holder sees it: a page of its own, or a frame of the dev page. */
export class Phone {
  constructor(readonly frame: Frame) {}

  get page(): Page {
    return this.frame.page();
  }

  role(role, name?) {
    return this.frame.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  /** Playwright counts a tab in the background as visible, and this doesn't. */
  text(words) {
    return this.frame
      .getByText(words)
      .and(this.frame.locator('#app :not([aria-hidden="true"] *):visible'));
  }

  async sees(...phrases) {
    for (const words of phrases) {
      await expect(this.text(words).first()).toBeVisible();
    }
  }

  async isOn(title) {
    await expect(this.role('heading', title).first()).toBeVisible();
  }

  async press(...names) {
    for (const name of names) await this.button(name).click();
  }

  openTab(name) {
    return this.role('tab', name).click();
  }

  get banner() {
    return this.role('complementary', 'Notification');
  }

  /** Like a real camera, it reports the QR many times over. */
  async scan(fobCode) {
    await this.frame.waitForFunction((text) => {
      const { scanner } = window.standInPhone;
      if (!scanner.running.get()) return false;
      for (let frames = 0; frames < 30; frames++) scanner.scan(text);
      return true;
    }, fobCode);
  }

  openLink(url) {
    return this.frame.evaluate(
      (link) => window.standInPhone.links.open(link),
      url,
    );
  }

  /** Changes a switch of the stand-in phone: `set('scanner.permission', 'blocked')`. */
  set(path, value) {
    return this.frame.evaluate(
      ([names, to]) =>
        names.reduce((part, name) => part[name], window.standInPhone).set(to),
      [path.split('.'), value],
    );
  }

  async lastShared() {
    const message = await this.frame.waitForFunction(() =>
      window.standInPhone.share.messages.get().at(-1),
    );
    return message.jsonValue();
  }

  /** All that the app has put in its cache, as one text. */
  cache() {
    return this.frame.evaluate(() =>
      Object.entries(sessionStorage)
        .filter(([key]) => key.includes('/cache/'))
        .join(),
    );
  }

  restart() {
    return this.frame.goto(this.frame.url());
  }
}
