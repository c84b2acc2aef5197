import { expect, type Page } from '@playwright/test';

/** The web app as a user meets it. Screens under the top one stay in the page, so only what is visible counts. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Opens Welcome, or Home as `user`. The session survives `page.reload()`, as it does a restart. */
  async open(user?: { id: string; token: string }, { language = 'en' } = {}) {
    await this.page.goto(`${this.url}/health`);
    await this.page.evaluate(
      (stored) => void Object.assign(Reflect.get(globalThis, 'localStorage'), stored),
      {
        'wallet.language': language,
        ...(user && {
          'wallet.token': user.token,
          'wallet.session': JSON.stringify({ userId: user.id, enrolled: true }),
        }),
      },
    );
    await this.page.goto(`${this.url}/app/`);
    if (user) await this.balance('USD').waitFor();
  }

  /** A string must match a whole text. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  chip(group: string, name: string) {
    return this.page
      .getByRole('radiogroup', { name: group, exact: true })
      .getByRole('radio', { name, exact: true });
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name, exact: true });
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** A label and its value on a quote or a receipt. */
  line(label: string) {
    return this.page.getByTestId(`line:${label}`).filter({ visible: true });
  }

  /** A currency's tile on Home. */
  balance(currency: string) {
    return this.page.getByTestId(`balance:${currency}`);
  }

  /** Everything that the app has stored. */
  stored() {
    return this.page.evaluate(() => Object.entries(Reflect.get(globalThis, 'localStorage')).join());
  }

  /** Waits until the app has these in its saved copy, as it must before it goes offline or restarts. */
  async saved(...texts: string[]) {
    for (const text of texts) await expect.poll(() => this.stored()).toContain(text);
  }

  /** Chooses from a `PickerField`. */
  async pick(label: string, choice: string) {
    await this.page.getByRole('button', { name: `${label}:` }).click();
    await this.chip(label, choice).click();
  }

  async signOut() {
    await this.button('Profile').click();
    await this.button('Sign out').click();
  }

  async back() {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  /** Two presses in one tick, before the app can draw anything between them. */
  async doubleTap(name: string | RegExp) {
    await this.button(name).click({ trial: true });
    await this.button(name).evaluate((button) => {
      button.click();
      button.click();
    });
  }

  /** The next request to `path` reaches the server, and its reply is lost. */
  async loseReply(path: string) {
    await this.page.route(this.url + path, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  }
}
