import fc from 'fast-check';
import { detectLinks } from '@/server/documents/detect-links';
import { detectTitleAndKind } from '@/server/documents/detect-title-and-kind';
import { createModelIndex } from '@/server/documents/model-index';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';

test.each([
  ['INSTALLATION, COMMISSIONING AND\nSERVICING INSTRUCTIONS', 'Installation, commissioning and servicing instructions'],
  ['Combi 30\nInstallation & Service Manual', 'Installation & service manual'],
  ['Leave the user guide with the customer\nINSTALLATION AND SERVICING', 'Installation and servicing'],
])('takes the title from the cover %j', (coverText, expectedTitle) => {
  const pdf = { pageTexts: [coverText], metadataTitle: 'Another model' };

  expect(detectTitleAndKind('a.pdf', pdf).title).toBe(expectedTitle);
});

test.each([
  ['Flue options', 'Flue options'],
  ['Flue\u0000 options', 'Flue options'],
  ['Microsoft Word - draft 3.docx', 'Combi 30 47-999-01'],
  ['6720812345', 'Combi 30 47-999-01'],
])('without a heading, turns the metadata title %j into %j', (metadataTitle, expectedTitle) => {
  const pdf = { pageTexts: [''], metadataTitle };

  expect(detectTitleAndKind('make/Combi-30_47-999-01.pdf', pdf).title).toBe(expectedTitle);
});

test.each([
  ['a.pdf', 'Installation and servicing instructions', 'installation'],
  ['a.pdf', 'Service manual', 'service'],
  ['a.pdf', 'Keep with the installation manual\nUser’s operating instructions', 'user'],
  ['combi_user_guide.pdf', '', 'user'],
  ['a.pdf', 'Flue options', 'guide'],
])('gives %s with the cover %j the kind %s', (filePath, coverText, expectedKind) => {
  expect(detectTitleAndKind(filePath, { pageTexts: [coverText], metadataTitle: '' }).kind).toBe(expectedKind);
});

test.each([
  ['GLOW WORM', 'Glow-worm'],
  ['www.glowworm.example', 'Glow-worm'],
  ['Vokèra', 'Vokera'],
  ['Johnson and Starley Ltd', 'Johnson & Starley'],
])('finds the make in "%s" for %s', (printedMake, manufacturer) => {
  const modelIndex = createModelIndex([buildBoilerModel({ manufacturer, gcNumber: '47-999-01' })]);
  const pdf = { pageTexts: [`${printedMake}\n47-999-01`], metadataTitle: '' };

  expect(detectLinks('a.pdf', pdf, modelIndex).kind).toBe('FOUND');
});

test('gives any text a title that PostgreSQL can store', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(anyText, anyText, anyText, (fileName, coverText, metadataTitle) => {
      const { title } = detectTitleAndKind(`${fileName}.pdf`, { pageTexts: [coverText], metadataTitle });

      expect(title).toMatch(/^[^\p{Cc}\p{Cs}]{1,100}$/u);
    }),
  );
});
