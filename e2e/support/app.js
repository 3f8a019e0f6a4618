const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const AxeBuilder = require('@axe-core/playwright').default;
const playwright = require('@playwright/test');

const { expect } = playwright;

/** The morning that the tests' dates are written for, in India. */
const NOW = '2027-01-06T10:00:00+05:30';

/** The app as an agent handles it. Earlier screens stay in the page, so only what is visible counts. */
class App {
  constructor(page) {
    this.page = page;
  }

  /** The top sheet when one is open, or else the page. */
  get front() {
    return this.page.locator('body:not(:has([aria-modal=true])), [aria-modal=true]').last();
  }

  role = (role, name) => this.front.getByRole(role, { name, exact: typeof name === 'string' });
  button = (name) => this.role('button', name);
  field = (name) => this.role('textbox', name);
  shown = (locator) =>
    locator.filter({ visible: true }).and(this.page.locator(':not([aria-hidden=true] *)'));
  text = (text) => this.shown(this.front.getByText(text, { exact: typeof text === 'string' }));
  id = (testId) => this.shown(this.front.getByTestId(testId));
  tap = (name) => this.button(name).click();
  openTab = (name) => this.role('tab', name).click();
  search = (text) => this.role('searchbox').fill(text);

  /** The texts of a list's rows from top to bottom. FlashList recycles rows out of page order. */
  rows = (testId) =>
    this.id(testId).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent)
    );

  async fill(values) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  /** Opens a fresh install and goes through onboarding. */
  async start({ now = NOW, autoSms = false, profile = {} } = {}) {
    if (now) await this.page.clock.install({ time: new Date(now) });
    await this.page.goto('/');
    await this.tap('I am an insurance agent');
    await this.fill({
      'Agent code': '0000000A',
      'Your name': 'Sample Agent',
      'Contact line': '90000 00000',
      ...profile,
    });
    if (autoSms) await this.role('switch', 'Auto-SMS').click();
    await this.tap('Continue');
    await this.tap('Not now');
    await expect(this.role('tab', 'Policies')).toBeVisible();
  }

  /** Taps a button that opens the file picker, and picks this content. */
  async pickFile(button, content, name = 'book.csv', mimeType = 'application/octet-stream') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** From any tab, as far as the import's summary or refusal. */
  async chooseImport(content, name) {
    await this.openTab('Policies');
    await this.tap('Import and export');
    await this.tap('Import or sync');
    await this.pickFile('Choose a file', content, name);
  }

  /** On the summary: answers "day first" if the file's dates leave that open. */
  async answerDayFirst() {
    await this.button('Confirm import').waitFor();
    const question = this.role('radiogroup', /^Which day is/);
    if ((await question.count()) > 0) await question.getByRole('radio').first().click();
  }

  /** From any tab, a whole import that ends on the Policies tab. */
  async importFile(content, name) {
    await this.chooseImport(content, name);
    await this.answerDayFirst();
    await this.tap('Confirm import');
    await this.tap('Done');
  }

  /** The bytes that a tap downloads. */
  async download(button) {
    const download = this.page.waitForEvent('download');
    await this.tap(button);
    return readFileSync(await (await download).path());
  }

  /** The HTML that a tap hands to the browser's print dialog. */
  async printed(button) {
    await this.page.evaluate(() => document.getElementById('print-frame')?.remove());
    await this.tap(button);
    return this.page.locator('#print-frame').getAttribute('srcdoc');
  }

  /** The links that the app has handed to other apps. None is really opened. */
  openedLinks = () => this.page.evaluate(() => window.openedLinks);

  /**
   * Checks the screen for serious accessibility faults and, at 320 px, for anything cut off.
   * With SHOTS set to a folder, also saves a picture of it there.
   */
  async audit(name) {
    const { page } = this;
    // Lets a sheet finish sliding.
    await page.waitForTimeout(250);
    if (process.env.SHOTS) await page.screenshot({ path: join(process.env.SHOTS, `${name}.png`) });
    const isSheetOpen = (await page.locator('[aria-modal=true]').count()) > 0;
    const { violations } = await new AxeBuilder({ page })
      .include(isSheetOpen ? '[aria-modal=true][role=dialog]' : 'html')
      .setLegacyMode()
      .analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical'
    );
    expect(
      serious.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`)
      ),
      name
    ).toEqual([]);
    const size = page.viewportSize();
    await page.setViewportSize({ width: 320, height: size.height });
    await expect
      .poll(() => this.front.evaluate(findCutOff), { message: `${name} at 320 px`, timeout: 5000 })
      .toEqual([]);
    await page.setViewportSize(size);
  }
}

/** Text that runs past the screen's edge with no way to scroll to it, and figures that end in "…". */
function findCutOff(root) {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...root.querySelectorAll('[dir=auto], input')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isOutside =
        (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element.parentElement);
      const isClipped =
        element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1;
      return (
        isOutside || (isClipped && (/₹/.test(element.textContent) || element.closest('[role=tab]')))
      );
    })
    .map((element) => element.textContent || element.ariaLabel);
}

/** Every test also fails if the page throws, or if any request leaves the app's own address. */
const test = playwright.test.extend({
  app: async ({ page, context, baseURL }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await context.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      }
    );
    await page.addInitScript(() => {
      window.openedLinks = [];
      window.open = (url) => (window.openedLinks.push(url), {});
    });
    await use(new App(page));
    expect(faults).toEqual([]);
  },
});

const fixture = (name) => readFileSync(join(__dirname, '../../__tests__/fixtures', name));

module.exports = { test, expect, App, NOW, fixture, ...require('../../__tests__/support/csv') };
