import { expect, type Locator, type Page } from '@playwright/test';
import type { DevApi, TestUser } from '../../dev/devApi';
import { getCenter } from './pageActions';

type FieldLabel =
  | 'Chat message'
  | 'Notes'
  | 'Email'
  | 'Website'
  | 'Amount'
  | 'Phone'
  | 'Password'
  | 'Incognito';

/** One device: the preview page in its own browser context. */
export class Phone {
  readonly app: Locator;
  readonly messagingApp: Locator;
  readonly keyboard: Locator;

  constructor(
    readonly page: Page,
    private readonly devApi: DevApi,
  ) {
    this.app = page.locator('.phone[aria-label="Replydeck app"]');
    this.messagingApp = page.locator('.phone[aria-label="Messaging app"]');
    this.keyboard = page.locator('.keyboard');
  }

  /** Requests a link on the sign-in screen and returns the link that was mailed. */
  async requestSignInLink(user: TestUser) {
    await this.app
      .getByRole('textbox', { name: 'Work email' })
      .fill(user.email);
    const response = this.page.waitForResponse('**/auth/link');
    await this.app.getByRole('button', { name: 'Send sign-in link' }).click();
    await response;
    const mails = await this.devApi.listMails();
    return mails.find(mail => mail.to === user.email)!.link;
  }

  async openLink(link: string) {
    await this.page.evaluate(
      url => window.services.appLinks.openUrl(url),
      link,
    );
  }

  /** Signs in for the first time, skips the onboarding and waits for the first sync. */
  async signIn(user: TestUser) {
    await this.openLink(await this.requestSignInLink(user));
    await this.app.getByRole('button', { name: 'Skip' }).click();
    await this.waitUntilSynced();
  }

  async waitUntilSynced() {
    await expect(this.app.getByText('Up to date')).toBeVisible();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async setClipboard(text: string | null) {
    await this.page.evaluate(value => {
      window.services.clipboard.text = value;
    }, text);
  }

  /** Focuses a field of the messaging app, which shows the keyboard. */
  async focusField(label: FieldLabel = 'Chat message') {
    const viewName = label === 'Chat message' ? 'Chat' : 'Form';
    await this.messagingApp
      .getByRole('button', { name: viewName, exact: true })
      .click();
    const field = this.messagingApp.locator(
      `.host-field[aria-label="${label}"]`,
    );
    await field.click();
    await expect(this.keyboard).toBeVisible();
    return field;
  }

  getKeyboardButton(name: string) {
    return this.keyboard.getByRole('button', { name, exact: true });
  }

  getKey(name: string | RegExp) {
    return this.keyboard.getByLabel(name, { exact: true });
  }

  /** Touches the center of a key; the keys themselves take no pointer events. */
  async tapKey(name: string | RegExp) {
    const { x, y } = await getCenter(this.getKey(name));
    await this.page.touchscreen.tap(x, y);
  }

  /** Taps one key per character on the current page of keys, in whichever case it shows. */
  async typeText(text: string) {
    for (const character of text) {
      await this.tapKey(
        character === ' ' ? 'Space' : new RegExp(`^[${character}]$`, 'i'),
      );
    }
  }
}
