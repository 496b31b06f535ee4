import { launchChromium } from '@/dev/automation/launch-chromium';
import { openApp } from '@/dev/automation/open-app';

let browser;

afterEach(() => browser?.close());

/** Opens a fresh install against the real server. The camera shows `cameraFileName` from dev/samples. */
export async function launchApp({ cameraFileName = undefined, appearance = {} } = {}) {
  browser = await launchChromium(cameraFileName);
  return openApp(browser, process.env.PREVIEW_URL, appearance);
}
