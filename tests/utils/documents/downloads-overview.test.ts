import { getDownloadsOverview } from '@/utils/documents/downloads-overview';
import { createTestLibrary } from './create-test-library';

/** One 11-byte file that covers two Testmake models and one Othermake model. */
const SHARED_MANUALS = ['Combi 24', 'Combi 30', 'System 18'].map((boilerModelId) => ({
  id: boilerModelId.replace(' ', '-'),
  boilerModelId,
  title: 'Shared',
  content: '%PDF-shared',
}));

function getTitlesByManufacturer(groups) {
  return Object.fromEntries(groups.map((group) => [group.manufacturer, group.documents.map(({ title }) => title)]));
}

test.each([
  ['Combi-30', { Testmake: ['Shared'] }],
  ['System-18', { Othermake: ['Shared'] }],
])('lists a shared file once, under the make of %s when downloaded for it', async (id, expectedTitles) => {
  const library = await createTestLibrary(SHARED_MANUALS);
  await library.downloadManuals(id);

  const { requested } = await getDownloadsOverview(library.database);

  expect(getTitlesByManufacturer(requested)).toEqual(expectedTitles);
});

test('usedBytes counts a shared file once, plus the added PDFs', async () => {
  const library = await createTestLibrary(SHARED_MANUALS);
  await library.downloadManuals('Combi-24');
  await library.addPickedFile({ content: '%PDF-' });

  expect((await getDownloadsOverview(library.database)).usedBytes).toBe(16);
});

test('offers a shared file once for each make', async () => {
  const library = await createTestLibrary(SHARED_MANUALS);

  expect((await getDownloadsOverview(library.database)).available).toMatchObject([
    { manufacturer: 'Othermake', totalBytes: 11 },
    { manufacturer: 'Testmake', totalBytes: 11 },
  ]);
});

test('offers neither ready nor queued documents', async () => {
  const library = await createTestLibrary([{ id: 'ready' }, { id: 'queued' }, { id: 'new' }]);
  await library.downloadManuals('ready');
  await library.enqueueManuals('queued');

  const { available } = await getDownloadsOverview(library.database);

  expect(getTitlesByManufacturer(available)).toEqual({ Testmake: ['new'] });
});

test('lists a queued update once when it also covers a new model', async () => {
  const library = await createTestLibrary([SHARED_MANUALS[0]]);
  await library.downloadManuals('Combi-24');
  await library.publishManuals(SHARED_MANUALS.map((manual) => ({ ...manual, content: '%PDF-version 2' })));
  await library.enqueueManuals('Combi-30');

  const { requested } = await getDownloadsOverview(library.database);

  expect(getTitlesByManufacturer(requested)).toEqual({ Testmake: ['Shared'] });
});
