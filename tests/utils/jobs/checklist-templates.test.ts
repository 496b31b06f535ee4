import { createChecklist, listDroppedEntries } from '@/utils/jobs/checklist-templates';

describe.each(['service', 'commission', 'fault'])('the %s checklist', (jobType) => {
  const entries = createChecklist(jobType);

  test('has the regulation 26(9) checks as safety items', () => {
    const safetyItemIds = entries.filter((entry) => entry.isSafetyItem).map((entry) => entry.itemId);

    expect(safetyItemIds).toEqual(
      expect.arrayContaining(['flue', 'airSupply', 'operatingPressure', 'heatInput', 'safeOperation']),
    );
  });

  test('repeats no item', () => {
    expect(new Set(entries.map((entry) => entry.itemId)).size).toBe(entries.length);
  });
});

describe('listDroppedEntries', () => {
  const blankEntry = { itemId: 'expansionVessel', result: 'unset', note: '', measurements: [] };

  test.each([
    ['a mark', { result: 'na' }],
    ['a note', { note: 'Flat' }],
    ['a measurement', { measurements: [{ value: '0.8' }] }],
  ])('lists an item that has %s and is not in the new checklist', (_title, changes) => {
    expect(listDroppedEntries([{ ...blankEntry, ...changes }], 'fault')).toHaveLength(1);
  });

  test('omits a blank item', () => {
    expect(listDroppedEntries([blankEntry], 'fault')).toEqual([]);
  });

  test('omits an item that the new checklist shares', () => {
    expect(listDroppedEntries([{ ...blankEntry, itemId: 'flue', result: 'pass' }], 'fault')).toEqual([]);
  });
});
