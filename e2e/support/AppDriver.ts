import { createDocumentSql } from '../../test/documentSql';
import { KEY_LABEL_KEYS } from '../../test/keyLabels';

/** Operates the development entry in a browser page. */
export class AppDriver {
  constructor(page, t) {
    this.page = page;
    this.t = t;
  }

  /**
   * Launches a fresh install, past onboarding unless `settings` says otherwise. `documents` and
   * `setupSql` fill the database; `controls` sets the fakes, by service name.
   */
  async launchApp({ settings, documents, setupSql = '', ...options } = {}) {
    const documentSql = createDocumentSql({
      settings: { isOnboardingComplete: true, ...settings },
      ...documents,
    });
    await this.restartApp({ setupSql: documentSql + setupSql, ...options });
  }

  /** Loads the app again with its stored data. The fakes return to their defaults or `controls`. */
  async restartApp(options = {}) {
    await this.page.addInitScript(
      (devOptions) => Object.assign(globalThis, { kursoDevOptions: devOptions }),
      {
        apiUrl: process.env.KURSO_API_URL,
        fakeServerUrl: process.env.KURSO_FAKE_SERVER_URL,
        isPanelHidden: true,
        ...options,
      },
    );
    // Leaving the page first releases its lock on the SQLite file.
    await this.page.goto('about:blank');
    await this.page.goto(process.env.KURSO_APP_URL);
  }

  /** Changes the controls of fakes, by service name. */
  async setControls(stateByServiceName) {
    await this.page.evaluate((entries) => {
      for (const [name, state] of entries) globalThis.kursoServices[name].controls.setState(state);
    }, Object.entries(stateByServiceName));
  }

  async enterForeground() {
    await this.setControls({ appLifecycle: { isForeground: true } });
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  async pressButton(name) {
    await this.getControl('button', name).click();
  }

  async openTab(routeName) {
    await this.getControl('tab', this.t(`common.tabs.${routeName}`)).click();
  }

  /** Presses one keypad key for each character of `keys`. */
  async pressKeys(keys) {
    for (const key of keys) {
      await this.pressButton(KEY_LABEL_KEYS[key] ? this.t(KEY_LABEL_KEYS[key]) : key);
    }
  }

  /** Waits until the converter shows a converted amount. */
  async waitForRates() {
    await this.page.getByRole('radio', { name: /^\d/, checked: false }).first().waitFor();
  }
}
