// `npm run screenshots -- [tour…] [--appearance text]…` writes build/screenshots/<appearance>/<tour>-<state>.png.
// With PREVIEW_URL set, it uses that running preview instead of starting one.
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { launchChromium } from '@/dev/automation/launch-chromium';
import { LARGE_PHONE, openApp, SMALL_PHONE, type Appearance } from '@/dev/automation/open-app';
import { startPreview } from '@/dev/automation/start-preview';
import { DEV_DATABASE_URL } from '@/dev/postgres';
import { SETTLE_DELAY_MS } from './tour';
import { TOURS } from './tours';

const MAX_PAGE_COUNT = 4;

const APPEARANCES: Appearance[] = [LARGE_PHONE, SMALL_PHONE].flatMap((phone) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    [true, false].map((highContrast) => ({ ...phone, colorScheme, highContrast })),
  ),
);

function getAppearanceName({ viewport, colorScheme, highContrast }: Appearance): string {
  return `${viewport.width}-${colorScheme}-${highContrast ? 'high' : 'normal'}`;
}

/** Photographs the screen, then each further screenful of its content, and restores the scroll position. */
async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${pathPrefix}.png` });

  const scroller = await page.evaluateHandle(() =>
    Array.from(document.querySelectorAll('div')).findLast(
      (element) => element.clientHeight > 0 && getComputedStyle(element).overflowY === 'auto',
    ),
  );
  const metrics = await scroller.evaluate(
    (element) => element && [element.scrollTop, element.clientHeight, element.scrollHeight],
  );
  const [initialTop = 0, visibleHeight = 0, contentHeight = 0] = metrics ?? [];
  for (let index = 1; index < MAX_PAGE_COUNT && initialTop + index * visibleHeight < contentHeight; index++) {
    await scroller.evaluate((element, top) => element && (element.scrollTop = top), initialTop + index * visibleHeight);
    await page.screenshot({ path: `${pathPrefix}_${index + 1}.png` });
  }
  await scroller.evaluate((element, top) => element && (element.scrollTop = top), initialTop);
}

async function captureTours(previewUrl: string, tourNames: string[], appearanceFilters: string[]): Promise<void> {
  const tours = TOURS.filter(({ name }) => tourNames.length === 0 || tourNames.includes(name));
  const appearances = APPEARANCES.filter((appearance) =>
    appearanceFilters.some((text) => getAppearanceName(appearance).includes(text)),
  );

  for (const { name, runTour, cameraFileName } of tours) {
    const browser = await launchChromium(cameraFileName);
    for (const appearance of appearances) {
      const pathPrefix = `build/screenshots/${getAppearanceName(appearance)}/${name}`;
      const app = await openApp(browser, previewUrl, appearance);
      await runTour(app, (stateName) => captureScreen(app.page, `${pathPrefix}-${stateName}`));
      await app.page.close();
      console.log(`${pathPrefix}-*.png`, ...app.consoleErrors.map((message) => `\n  console error: ${message}`));
    }
    await browser.close();
  }
}

async function runCommand(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { appearance: { type: 'string', multiple: true, default: [''] } },
  });
  if (process.env.PREVIEW_URL) return captureTours(process.env.PREVIEW_URL, positionals, values.appearance);
  const preview = await startPreview(DEV_DATABASE_URL);
  await captureTours(preview.url, positionals, values.appearance).finally(preview.stopPreview);
}

void runCommand();
