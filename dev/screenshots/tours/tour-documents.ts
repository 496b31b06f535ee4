import type { Route } from 'playwright-core';
import type { Tour } from '@/dev/screenshots/tour';

const MANUAL_CARD = /^Sample manual .*, Installation manual/;
const DOCUMENT_URL_PATTERN = '**/documents/*/file';
/** Chromium's PDF viewer does not report when it has drawn a page. */
const PDF_RENDER_DELAY_MS = 2000;

const tourAddedPdf: Tour = async ({ page, tapControl, waitForText }, captureState) => {
  await page.route('**/catalogue?*', (route) => route.abort());
  await page.goto('/downloads');
  await waitForText('No manuals on this phone yet');
  await captureState('downloads-empty');

  await page.goto('/boilers/worcester-bosch-greenstar-25cdi');
  await page.getByRole('button', { name: 'Add a PDF' }).scrollIntoViewIfNeeded();
  await captureState('no-manual');

  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl('Add a PDF')]);
  await fileChooser.setFiles({ name: 'Damaged_copy.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-') });
  await waitForText('On this phone');
  await captureState('added');
  await page.getByText('PDF added').waitFor({ state: 'hidden' });

  await tapControl(/^Damaged copy, Added by you/);
  await waitForText("Couldn't show this PDF");
  await captureState('viewer-failed');
  await tapControl('Back');
  await page.unrouteAll();
};

const tourDownload: Tour = async (app, captureState) => {
  const { page, tapControl, waitForText } = app;
  // Reconnecting syncs the catalogue.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^Download: / }).scrollIntoViewIfNeeded();
  await captureState('not-downloaded');

  await page.context().setOffline(true);
  await tapControl(MANUAL_CARD);
  await waitForText('Not downloaded – available when online');
  await captureState('viewer-offline');

  const pendingRoute = new Promise<Route>((resolve) => void page.route(DOCUMENT_URL_PATTERN, resolve));
  await page.context().setOffline(false);
  await waitForText('Downloading');
  await captureState('viewer-downloading');

  await (await pendingRoute).abort();
  await page.unrouteAll();
  await waitForText('Download failed');
  await tapControl('Back');
  await captureState('download-failed');
  await app.tapControl(MANUAL_CARD);
};

const tourViewer: Tour = async ({ page, tapControl, getField, waitForText }, captureState) => {
  await tapControl('Go to page: 1 of 4');
  await getField('Page number').fill('9');
  await tapControl('Go');
  await captureState('go-to-page');

  await getField('Page number').fill('3');
  await tapControl('Go');
  await waitForText('3 of 4');
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureState('viewer');
};

const tourDownloadsScreen: Tour = async (app, captureState) => {
  for (const name of ['Back', 'Back', 'Downloads']) await app.tapControl(name);
  await app.waitForText('Storage used');
  await captureState('downloads');

  await app.tapControl(/^Delete: Sample manual/);
  await captureState('delete');
  await app.tapControl('Delete manual');

  await app.tapControl('Download all…');
  await captureState('choose-make');
  await app.tapControl(/^Download all: Worcester Bosch/);
  await captureState('download-all');
};

/** It loads no page after adding the PDF: the preview keeps its files in memory. */
export const tourDocuments: Tour = async (app, captureState) => {
  for (const runTour of [tourAddedPdf, tourDownload, tourViewer, tourDownloadsScreen]) await runTour(app, captureState);
};
