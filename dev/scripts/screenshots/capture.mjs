// Captures every scene on every device into dev/output/screenshots/<device>/<scene>.png.
// Usage: node capture.mjs [--scene <regex>] [--device <regex>]
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { PreviewDriver } from '../PreviewDriver.mjs';
import { CHROMIUM_OPTIONS, servePreview } from '../previewServer.mjs';
import { CALCULATOR_SCENES } from './calculatorScenes.mjs';
import { scaleText } from './scaleText.mjs';
import { SCREEN_SCENES } from './screenScenes.mjs';

const OUTPUT_DIRECTORY = 'dev/output/screenshots';
const WORKER_COUNT = 4;
/** Longer than the pause after which a hint appears. */
const SETTLE_TIME_MS = 1100;

const SCREEN_SIZES = {
  small: { width: 320, height: 568, keypadHeight: 216 },
  phone: { width: 390, height: 844, keypadHeight: 291 },
  tablet: { width: 820, height: 1180, keypadHeight: 340 },
};

const DEVICES = Object.entries(SCREEN_SIZES)
  .flatMap(([size, dimensions]) =>
    ['light', 'dark'].map((scheme) => ({ name: `${size}-${scheme}`, scheme, ...dimensions })),
  )
  .concat({ name: 'large-text', scheme: 'light', fontScale: 2, ...SCREEN_SIZES.phone });

/** Runs in the page. Returns how much the visible vertical scroll view hides. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && element.offsetParent,
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function captureScene(browser, origin, device, [sceneName, scene]) {
  const { width, scheme, fontScale = 1 } = device;
  const height = device.height - (scene.hasKeypad ? device.keypadHeight : 0);
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: scheme,
    locale: 'en-US',
  });
  const app = new PreviewDriver(page, origin);
  await app.launch(`${scene.query ?? ''}&fontScale=${fontScale}`);
  await scene.act(app);
  await page.waitForTimeout(SETTLE_TIME_MS);
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
    await page.waitForTimeout(SETTLE_TIME_MS);
  }

  if (scene.hasKeypad) {
    // A phone scrolls the focused field into view; see ScreenScrollView.
    await page.evaluate(() => document.activeElement.scrollIntoView({ block: 'center' }));
  }
  if (scene.isFullLength) {
    // Growing the page, not the window, keeps the layout that the app chose for this device.
    const pageHeight = height + (await page.evaluate(measureHiddenHeight));
    await page.addStyleTag({ content: `html, body { height: ${pageHeight}px !important }` });
  }
  const path = `${OUTPUT_DIRECTORY}/${device.name}/${sceneName}.png`;
  await page.screenshot({ path, fullPage: scene.isFullLength, caret: 'initial' });
  await page.close();
}

const { values: filters } = parseArgs({
  options: { scene: { type: 'string', default: '' }, device: { type: 'string', default: '' } },
});
const scenes = Object.entries({ ...SCREEN_SCENES, ...CALCULATOR_SCENES }).filter(([name]) =>
  new RegExp(filters.scene).test(name),
);
const queue = DEVICES.filter(({ name }) => new RegExp(filters.device).test(name)).flatMap(
  (device) => scenes.map((scene) => ({ device, scene })),
);
const captureCount = queue.length;

const server = await servePreview();
const browser = await chromium.launch(CHROMIUM_OPTIONS);

async function drainQueue() {
  for (let task = queue.shift(); task; task = queue.shift()) {
    const { device, scene } = task;
    await captureScene(browser, server.origin, device, scene).catch((error) => {
      console.error(`${device.name}/${scene[0]}: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

await Promise.all(Array.from({ length: WORKER_COUNT }, drainQueue));
await browser.close();
server.close();
console.log(`${captureCount} screenshots in ${OUTPUT_DIRECTORY}`);
