import { listModelDocuments, saveLastPage } from '@/utils/documents/library-repository';
import { createTestLibrary } from './create-test-library';

test("lists a model's installation manual first and its added PDFs last", async () => {
  const library = await createTestLibrary([
    { id: 'b', kind: 'user' },
    { id: 'c', kind: 'service' },
    { id: 'd', kind: 'installation' },
  ]);
  await library.addPickedFile({ name: 'a.pdf' });

  const documents = await listModelDocuments(library.database, 'Combi 24');

  expect(documents.map(({ title }) => title)).toEqual(['d', 'c', 'b', 'a']);
});

test.each(['manual', 'added'])('saves the last page of the %s document', async (id) => {
  const library = await createTestLibrary([{ id: 'manual' }]);
  await library.downloadManuals('manual');
  await library.addPickedFile({ id: 'added' });

  await saveLastPage(library.database, await library.getDocument(id), 12);

  expect(await library.getDocument(id)).toMatchObject({ lastPage: 12 });
});
