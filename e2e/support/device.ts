import type { Locator, Page } from '@playwright/test';
import type { Servers } from './servers';

type Name = string | RegExp;

/** Longer than the interval in which the app ignores a second tap as a double tap. */
const TAP_INTERVAL_MS = 500;

/** One browser context that stands for one phone. String names match exactly. */
export class Device {
  readonly dialUrls: string[] = [];
  tapCount = 0;
  private readonly errorMessages: string[] = [];
  private readonly allowedErrors: RegExp[] = [];

  constructor(
    readonly page: Page,
    readonly servers: Servers,
  ) {
    page.on('pageerror', error => this.errorMessages.push(String(error)));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.errorMessages.push(message.text());
      } else if (message.text().startsWith('tel:')) {
        this.dialUrls.push(message.text());
      }
    });
  }

  /** For an error that the test causes, such as Chromium's log line for a 401. */
  allowError(pattern: RegExp) {
    this.allowedErrors.push(pattern);
  }

  listUnexpectedErrors() {
    return this.errorMessages.filter(
      message => !this.allowedErrors.some(pattern => pattern.test(message)),
    );
  }

  /** Loads the app. A second call acts as a restart. */
  async launch(query = '') {
    await this.page.goto(`${this.servers.previewUrl}${query}`);
  }

  async setOffline() {
    // A phone has the fonts in its bundle.
    await this.page.evaluate(async () => {
      await Promise.all([...document.fonts].map(font => font.load()));
    });
    await this.page.context().setOffline(true);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getByRole('button', name);
  }

  /** Ignores the screens lower in the stack, which stay in the document. */
  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getDialog() {
    return this.page.getByRole('dialog').or(this.page.getByRole('alertdialog'));
  }

  async tap(target: Locator) {
    this.tapCount += 1;
    await this.page.clock.fastForward(TAP_INTERVAL_MS);
    await target.tap();
  }

  async tapButtons(...names: Name[]) {
    for (const name of names) {
      await this.tap(this.getButton(name));
    }
  }

  async tapDialogButton(name: Name) {
    await this.tap(this.getDialog().getByRole('button', { name, exact: true }));
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page.getByLabel(label, { exact: true }).fill(value);
    }
  }
}
