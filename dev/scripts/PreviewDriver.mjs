const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');

/** Drives the preview as a user would. Covered screens stay in the DOM, so it filters them out. */
export class PreviewDriver {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  async launch(query = '') {
    await this.page.goto(`${this.origin}/?${query}`);
    await this.getControl('Settings').waitFor();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Finds a control whose accessible name is `name`, alone or before a comma. */
  getControl(name) {
    const pattern = new RegExp(`^${escapePattern(name)}(,|$)`);
    return this.page.getByLabel(pattern).filter({ visible: true }).last();
  }

  getField(label) {
    const name = new RegExp(`^${escapePattern(label)}(,|$)`);
    return this.page.getByRole('textbox', { name }).filter({ visible: true }).first();
  }

  getMainResult() {
    return this.page.getByTestId('main-result').filter({ visible: true });
  }

  async press(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  async fill(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  async closeKeypad() {
    await this.page.evaluate(() => document.activeElement.blur());
  }

  /** Drags the History row whose result is `name` to the left. The pointer stays down. */
  async dragRow(name, distance) {
    const { x, y, width, height } = await this.getControl(name).boundingBox();
    const [startX, centerY] = [x + width - 30, y + height / 2];
    await this.page.mouse.move(startX, centerY);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, centerY, { steps: 12 });
  }

  async swipeRow(name) {
    await this.dragRow(name, 180);
    await this.page.mouse.up();
  }
}
