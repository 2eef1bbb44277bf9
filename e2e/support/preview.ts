import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {readMailedCode} from '../../dev/testing/mail';
import {createUniqueEmail} from '../../dev/testing/users';

/** The preview page: the app in its phone frame, and the control panel beside it. */
export class Preview {
  readonly app;
  readonly panel;

  constructor(readonly page: Page) {
    this.app = page.frameLocator('iframe[title="Phone"]');
    this.panel = page.getByRole('complementary', {name: 'Control panel'});
  }

  async open() {
    await this.page.goto('/');
    await expect(this.panel.getByRole('heading', {name: 'Porchlight preview'})).toBeVisible();
  }

  getButton(name: string | RegExp): Locator {
    return this.app.getByRole('button', {name, exact: true});
  }

  getHeading(name: string | RegExp): Locator {
    return this.app.getByRole('heading', {name, exact: true});
  }

  getField(name: string | RegExp): Locator {
    return this.app.getByRole('textbox', {name, exact: true});
  }

  /** Screens below the top one stay in the document, so hidden matches are left out. */
  getText(text: string | RegExp): Locator {
    return this.app.getByText(text).filter({visible: true});
  }

  getTile(title: string): Locator {
    return this.getButton(new RegExp(`^${title}, `));
  }

  async openTab(name: string) {
    await this.app.getByRole('tab', {name: new RegExp(`^${name}`)}).click();
  }

  async selectControl(label: string, option: string) {
    await this.panel.getByLabel(label, {exact: true}).selectOption(option);
  }

  async pressControl(name: string | RegExp) {
    await this.panel.getByRole('button', {name, exact: true}).click();
  }

  /** Runs `action`, which reloads the phone frame, and waits for the app to start again. */
  async waitForRestart(action: () => Promise<void>) {
    const previousHeading = await this.panel.getByRole('heading', {level: 1}).elementHandle();
    await action();
    await previousHeading?.waitForElementState('hidden');
  }

  async restartApp() {
    await this.waitForRestart(() => this.pressControl('Restart app'));
  }

  async switchSystem(system: 'Android' | 'iOS') {
    await this.waitForRestart(() => this.selectControl('System', system));
  }

  async requestCode(email: string) {
    await this.getField('Your email address').fill(email);
    await this.getButton('Email me a code').click();
    await expect(this.getField('6-digit code')).toBeVisible();
  }

  async submitCode(code: string) {
    await this.getField('6-digit code').fill(code);
    await this.getButton('Sign in').click();
  }

  /** Signs in to a new, empty account through the screens, and returns its address. */
  async signIn(email = createUniqueEmail()) {
    await this.requestCode(email);
    await this.submitCode(await readMailedCode(email));
    await expect(this.getHeading('Your protection')).toBeVisible();
    return email;
  }

  /** Signs in to an account with sample data. Parallel tests must each have their own address. */
  async openSampleAccount(email = createUniqueEmail()) {
    await this.page.route('**/sample-account', route =>
      route.continue({postData: {...route.request().postDataJSON(), email}}),
    );
    await this.pressControl('Open the sample account');
    await expect(this.getHeading('Your protection')).toBeVisible();
    await expect(this.panel.getByRole('button', {name: 'Open the sample account'})).toBeEnabled();
    return email;
  }

  /** Returns axe's serious and critical findings on the app's current screen. */
  async findAccessibilityViolations() {
    const {violations} = await new AxeBuilder({page: this.page})
      // The frame has the page's origin, so axe needs no second page to join the results.
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .include(['iframe[title="Phone"]', 'body'])
      // A phone scrolls by touch or screen reader; only a browser needs a focusable scroll view.
      .disableRules(['scrollable-region-focusable'])
      .analyze();
    return violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
  }
}
