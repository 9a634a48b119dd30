import { readFile } from 'node:fs/promises';
import { DOUBLE_TAP_TIMEOUT_MS } from '../components/ui/doubleTap';

const FINGER_REST_MS = 150;

/**
 * Operates the preview in a Playwright `page` with touch input. A `name` given as a string must
 * match the start of the control's accessible name, up to the end of a word.
 */
export function createDriver(page) {
  function findControl(role, name) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}($|[ :,])`)
        : name;
    return page.getByRole(role, { name: pattern });
  }

  /** Waits out the double-tap timeout, so that the next tap counts wherever it lands. */
  async function tapElement(locator) {
    await locator.tap();
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }

  /** Drags a finger through `points`, given as fractions of the element's size. */
  async function dragOver(locator, points) {
    const box = await locator.boundingBox();
    const session = await page.context().newCDPSession(page);
    for (const [index, { x, y }] of points.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
      });
    }
    // Lifting a moving finger starts a fling, and Chromium spends the next tap on stopping it.
    await page.waitForTimeout(FINGER_REST_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  return {
    page,
    findControl,
    tapElement,
    dragOver,
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    // A dialog comes after the screen that it covers.
    tapButton: (name) => tapElement(findControl('button', name).last()),
    tapRadio: (name) => tapElement(findControl('radio', name).last()),
    tapCheckbox: (name) => tapElement(findControl('checkbox', name)),
    tapTab: (name) => tapElement(findControl('tab', name)),
    fillInput: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),

    /** Downloads the file that the preview's share sheet or mail draft shows. */
    async downloadSharedFile() {
      const link = page.getByRole('link', { name: 'Download' });
      await link.waitFor({ timeout: 120_000 });
      const [download] = await Promise.all([page.waitForEvent('download'), link.click()]);
      return {
        fileName: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },

    /** Prints `html` in Chromium, the engine of Android's web view. */
    async printToPdf(html) {
      const printPage = await page.context().newPage();
      await printPage.setContent(html);
      return printPage.pdf({ preferCSSPageSize: true });
    },

    /** @param {string} [query] The preview's query parameters, such as 'demo&camera=denied'. */
    async openApp(query = '') {
      await page.goto(`/?${query}`);
      await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
    },
  };
}
