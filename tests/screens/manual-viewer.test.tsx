import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { BOILER_ROUTE, publishManuals, renderWithManuals, setOffline } from './support/render-with-manuals';
import { advanceTime, tapControls, typeText } from './support/user-actions';

const MANUAL_CARD = /^Servicing, Installation manual/;

async function openManual(fields = {}) {
  const services = await renderWithManuals(BOILER_ROUTE, [{ id: 'Servicing', ...fields }]);
  await tapControls(MANUAL_CARD);
  return services;
}

async function goToPage(text) {
  await tapControls(/^Go to page/);
  await typeText('Page number', text);
  await tapControls('Go');
}

test('acceptance check 9: a document is "Not downloaded" offline, and opens offline once downloaded', async () => {
  const services = await renderWithManuals(BOILER_ROUTE, [{ id: 'Servicing', content: '%PDF-text' }]);
  await setOffline(services, true);

  await tapControls(MANUAL_CARD);
  expect(screen.getByText('Not downloaded – available when online')).toBeOnTheScreen();

  await tapControls('Back');
  await setOffline(services, false);
  await setOffline(services, true);
  await tapControls(MANUAL_CARD);
  expect(screen.getByText('%PDF-text, page 1, scale 1')).toBeOnTheScreen();
});

test('Next page turns the page', async () => {
  await openManual();

  await tapControls('Next page');

  expect(screen.getByText('2 of 68')).toBeOnTheScreen();
});

test('go to page refuses a page past the end', async () => {
  await openManual();

  await goToPage('69');

  expect(screen.getByText('Enter a page from 1 to 68')).toBeOnTheScreen();
});

test('Back closes the page number form and keeps the manual open', async () => {
  await openManual();

  await tapControls(/^Go to page/, 'Back');

  expect(screen.queryByLabelText('Page number')).toBeNull();
  expect(screen).toHavePathname('/documents/Servicing');
});

test('zooming keeps the page', async () => {
  await openManual();
  await goToPage('12');

  await tapControls('Zoom in');

  expect(screen.getByText(/page 12, scale 1.5$/)).toBeOnTheScreen();
});

test('reopens at the last page read', async () => {
  await openManual();
  await goToPage('12');

  await tapControls('Back', MANUAL_CARD);

  expect(screen.getByText(/page 12, scale 1$/)).toBeOnTheScreen();
});

test('"Open in…" shares a PDF that the viewer cannot show, under its title', async () => {
  const { fileExporter } = await openManual({ content: '%PDF-damaged' });
  expect(screen.getByText("Couldn't show this PDF")).toBeOnTheScreen();

  await tapControls('Open in…');

  expect(fileExporter.sharedFiles).toMatchObject([{ fileName: 'Servicing.pdf' }]);
});

test('Retry restores a file that went missing while the app was open', async () => {
  const { fileStore } = await openManual({ content: '%PDF-text' });
  await tapControls('Back');
  fileStore.files.clear();

  await tapControls(MANUAL_CARD, 'Retry: Servicing');

  expect(screen.getByText(/^%PDF-text/)).toBeOnTheScreen();
});

test('flags the old copy of a document that has a new version', async () => {
  const services = await openManual();
  publishManuals(services, [{ id: 'Servicing', content: '%PDF-version 2', version: 2 }]);

  await setOffline(services, true);
  await setOffline(services, false);

  expect(screen.getByText('Older version – update it in Downloads')).toBeOnTheScreen();
});

test('opens the new version when the server changed the file after the last sync', async () => {
  const services = await renderWithManuals(BOILER_ROUTE);
  await advanceTime(1000);
  publishManuals(services, [{ id: 'Servicing', content: '%PDF-version 2', version: 2 }]);

  await tapControls(MANUAL_CARD);

  expect(await screen.findByText(/^%PDF-version 2/)).toBeOnTheScreen();
});

test('an unknown id shows "Manual not found"', async () => {
  await renderApp('/documents/unknown');

  expect(screen.getByText('Manual not found')).toBeOnTheScreen();
});
