import { hasValue, isMarked, type ChecklistEntry } from './checklist-entry';
import { CHECKLIST_ITEMS, type ChecklistItem, type ChecklistItemId } from './checklist-items';
import type { JobType } from './job';

interface ChecklistSection {
  title: string;
  itemIds: ChecklistItemId[];
}

/** Sections and items are in working order. */
type ChecklistTemplate = ChecklistSection[];

/** The Gas Safety (Installation and Use) Regulations 1998 require all but combustion after any work on an appliance. */
const REGULATION_26_9_SECTION: ChecklistSection = {
  title: 'Regulation 26(9) checks and combustion',
  itemIds: [
    'flue',
    'airSupply',
    'operatingPressure',
    'heatInput',
    'combustionAtMaximum',
    'combustionAtMinimum',
    'safeOperation',
  ],
};

const CHECKLIST_TEMPLATES: Record<JobType, ChecklistTemplate> = {
  service: [
    {
      title: 'Inspection',
      itemIds: [
        'customerConcerns',
        'location',
        'visibleDamage',
        'flueRoute',
        'gasPipework',
        'dischargePipes',
        'combustionAsFound',
      ],
    },
    {
      title: 'With power and gas isolated',
      itemIds: ['wiring', 'burner', 'seals', 'condensateTrap', 'expansionVessel', 'waterTreatment'],
    },
    { title: 'Reassembly', itemIds: ['systemPressure', 'tightness'] },
    REGULATION_26_9_SECTION,
    { title: 'Handover', itemIds: ['heating', 'hotWater', 'serviceLog', 'customerInformed'] },
  ],
  commission: [
    {
      title: 'Installation',
      itemIds: ['gasType', 'location', 'flueRoute', 'dischargePipes', 'condensateTrap'],
    },
    { title: 'System water', itemIds: ['flush', 'waterTreatment', 'systemPressure'] },
    { title: 'Before lighting', itemIds: ['gasPipework', 'tightness', 'purge', 'seals'] },
    { title: 'Electrical checks', itemIds: ['wiring', 'earthContinuity', 'shortCircuit', 'polarity'] },
    REGULATION_26_9_SECTION,
    { title: 'Performance', itemIds: ['heating', 'hotWater'] },
    { title: 'Handover', itemIds: ['demonstration', 'benchmark', 'notification', 'customerInformed'] },
  ],
  fault: [
    { title: 'First checks', itemIds: ['complaint', 'visibleDamage', 'flueRoute', 'gasSupply', 'systemPressure'] },
    { title: 'Electrical checks', itemIds: ['earthContinuity', 'shortCircuit', 'polarity'] },
    { title: 'Repair', itemIds: ['cause', 'repair', 'electricalRetest', 'tightness', 'seals'] },
    REGULATION_26_9_SECTION,
    { title: 'Handover', itemIds: ['customerInformed'] },
  ],
};

function createBlankEntry(itemId: ChecklistItemId): Omit<ChecklistEntry, 'section'> {
  const { text, isSafetyItem = false, measurements = [] }: ChecklistItem = CHECKLIST_ITEMS[itemId];
  const blankMeasurements = measurements.map((measurement) => ({ ...measurement, value: '' }));
  return { itemId, text, isSafetyItem, result: 'unset', measurements: blankMeasurements, note: '' };
}

/** The checklist of `jobType`. An item that is among `previousEntries` keeps its result, measurements and note. */
export function createChecklist(jobType: JobType, previousEntries: ChecklistEntry[] = []): ChecklistEntry[] {
  return CHECKLIST_TEMPLATES[jobType].flatMap(({ title, itemIds }) =>
    itemIds.map((itemId) => {
      const entry = previousEntries.find((previous) => previous.itemId === itemId) ?? createBlankEntry(itemId);
      return { ...entry, section: title };
    }),
  );
}

/** The entries with a mark, a measurement or a note that a change to `jobType` would remove. */
export function listDroppedEntries(entries: ChecklistEntry[], jobType: JobType): ChecklistEntry[] {
  const keptItemIds = new Set<string>(CHECKLIST_TEMPLATES[jobType].flatMap((section) => section.itemIds));
  return entries
    .filter((entry) => !keptItemIds.has(entry.itemId))
    .filter((entry) => isMarked(entry) || entry.note.trim() !== '' || entry.measurements.some(hasValue));
}
