// Renders each SVG in assets/ to the PNG of the same name that app.json references.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import which from 'which';

const ASSET_DIRECTORY = 'assets';
const IMAGE_SIZE_PX = 1024;

const browser = await chromium.launch({ executablePath: await which('chromium') });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });

for (const fileName of readdirSync(ASSET_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
  const svgPath = path.join(ASSET_DIRECTORY, fileName);
  const pngPath = svgPath.replace(/\.svg$/, '.png');
  await page.goto(pathToFileURL(svgPath).href);
  // Chromium omits the alpha channel of a fully opaque image, as the App Store icon requires.
  await page.screenshot({ path: pngPath, omitBackground: true });
  console.log(pngPath);
}

await browser.close();
