import fc from 'fast-check';
import { createFileName } from '@/utils/files/create-file-name';

test.each([
  ['keeps Welsh and Polish letters, % and emoji', "Tŷ O'Łąka 100% 🔥", "Tŷ O'Łąka 100% 🔥.pdf"],
  ['replaces path separators with hyphens', 'Flat 2/1 \\ rear', 'Flat 2-1 - rear.pdf'],
  ['drops the characters that Windows forbids', '<script>"a":b|c?*', 'script a b c.pdf'],
  ["drops the characters that Android's URI parser rejects", 'Manual [2019] ^2', 'Manual 2019 2.pdf'],
  ['drops control characters and direction overrides', 'a\n\0b\u202ec', 'a b c.pdf'],
  ['drops a lone surrogate', 'House \ud83d', 'House.pdf'],
  ['drops leading dots', '../notes', '-notes.pdf'],
  ['uses a default for a title with no safe character', '???', 'Document.pdf'],
])('%s', (_title, title, expectedFileName) => {
  expect(createFileName(title, '.pdf')).toBe(expectedFileName);
});

test('truncates a long title at a character boundary and keeps the suffix', () => {
  expect(createFileName('🔥'.repeat(5000), ' 2027-01-07.pdf')).toBe(`${'🔥'.repeat(50)} 2027-01-07.pdf`);
});

test('returns at most 255 bytes for any title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), (title) => {
      expect(Buffer.byteLength(createFileName(title, '.pdf'))).toBeLessThanOrEqual(255);
    }),
  );
});
