import { test as base, expect } from '@playwright/test';
import { PreviewDriver } from '../../dev/scripts/PreviewDriver.mjs';
import { servePreview } from '../../dev/scripts/previewServer.mjs';

export { expect };

/** `app` drives the preview, and fails its test on a console error or an outside request. */
export const test = base.extend({
  app: async ({ context, page }, runTest) => {
    const server = await servePreview();
    const violations = [];
    await context.route(
      (url) => url.origin !== server.origin,
      (route) => {
        violations.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    context.on('weberror', (error) => violations.push(`Uncaught ${error.error()}`));
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });

    await runTest(new PreviewDriver(page, server.origin));

    await context.close();
    server.close();
    expect(violations).toEqual([]);
  },
});

export async function expectTexts(app, ...texts) {
  for (const text of texts) await expect(app.getText(text).first()).toBeVisible();
}
