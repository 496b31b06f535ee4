import { setTimeout } from 'node:timers/promises';
import type { Browser, Locator, Page } from 'playwright-core';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/use-double-tap-guard';

export interface Appearance {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  highContrast: boolean;
}

export const LARGE_PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

/** The preview, driven as an engineer drives the app: by what the screen says. A string matches exactly. */
export interface AppDriver {
  page: Page;
  consoleErrors: string[];
  /** Taps a button, a choice or a switch. Of several with this name, the last is the topmost. */
  tapControl: (name: string | RegExp, container?: Locator) => Promise<void>;
  /** Resolves once the camera delivers frames. A browser reports it ready before that. */
  waitForCamera: () => Promise<unknown>;
  getField: (label: string) => Locator;
  waitForText: (text: string | RegExp) => Promise<void>;
}

/** Opens a fresh install, with its own storage, on a blank page: start with `page.goto(route)`. */
export async function openApp(
  browser: Browser,
  previewUrl: string,
  appearance: Partial<Appearance> = {},
): Promise<AppDriver> {
  const { viewport, safeAreaInsets, colorScheme, highContrast } = { ...LARGE_PHONE, highContrast: true, ...appearance };
  const page = await browser.newPage({ baseURL: previewUrl, viewport, colorScheme, permissions: ['camera'] });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  if (!highContrast) await page.addInitScript(`if (window === top) localStorage.settings ??= '{"highContrast":false}'`);

  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    // Chromium itself logs each request that fails, as they do in the offline states.
    if (message.type() === 'error' && !message.text().includes('net::ERR_')) consoleErrors.push(message.text());
  });

  let doubleTapDelay = Promise.resolve();
  return {
    page,
    consoleErrors,
    tapControl: async (name, container = page.locator('body')) => {
      await doubleTapDelay;
      const options = { name, exact: true };
      await container
        .getByRole('button', options)
        .or(container.getByRole('radio', options))
        .or(container.getByRole('switch', options))
        .last()
        .click();
      doubleTapDelay = setTimeout(DOUBLE_TAP_INTERVAL_MS);
    },
    waitForCamera: () => page.waitForFunction(() => document.querySelector('video')?.readyState === 4),
    getField: (label) => page.getByRole('textbox', { name: label, exact: true }),
    waitForText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
  };
}
