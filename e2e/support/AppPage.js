import {breakpoints} from '../../src/theme/tokens';

/** One browser tab of the app. Its steps work at phone and desktop size. */
export class AppPage {
  static async openPage(context, path) {
    const page = await context.newPage();
    await page.goto(`${process.env.TEST_API_URL}/app/${path}`);
    return new AppPage(page);
  }

  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
    this.isPhone = page.viewportSize().width < breakpoints.tablet;
  }

  /** Open another tab on the same device. */
  openBrowserTab(path) {
    return AppPage.openPage(this.page.context(), path);
  }

  setOnline(isOnline) {
    return this.page.context().setOffline(!isOnline);
  }

  waitForServiceWorker() {
    return this.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  }

  // Covered screens stay in the document, so every locator matches visible elements only.
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getLabeled(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  pressControl(role, name) {
    return this.getControl(role, name).click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  fillField(label, text) {
    return this.getLabeled(label).fill(text);
  }

  /** Press the button `name`, and choose `filePath` in the dialog that it opens. */
  async chooseFile(name, filePath) {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButton(name)]);
    await fileChooser.setFiles(filePath);
  }

  getTile(product) {
    return this.page.getByRole('button', {name: `Add ${product.name},`});
  }

  /** In Point of Sale, put `qty` units of `product` in the cart and press Complete Sale. */
  async submitSale(product, qty = 1) {
    for (let addedQty = 0; addedQty < qty; addedQty += 1) {
      await this.getTile(product).click();
    }
    if (this.isPhone) {
      await this.pressButton(/^Check out/);
    }
    await this.pressButton(/^Complete Sale/);
  }

  /** Like `submitSale`, then dismiss the receipt. */
  async sellProduct(product, qty) {
    await this.submitSale(product, qty);
    await this.pressButton('New Sale');
  }

  /** Type `code` and Enter, as a keyboard scanner does. */
  scanCode(code) {
    return this.page.keyboard.type(`${code}\n`);
  }
}
