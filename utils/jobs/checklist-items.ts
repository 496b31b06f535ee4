import type { ChecklistMeasurement } from './checklist-entry';

export interface ChecklistItem {
  /** A statement that is true when the item passes. */
  text: string;
  isSafetyItem?: boolean;
  /** The ids co, co2 and tightnessDrop have limits: see assess-measurements.ts. */
  measurements?: Omit<ChecklistMeasurement, 'value'>[];
}

const COMBUSTION_MEASUREMENTS = [
  { id: 'co', label: 'CO', unit: 'ppm' },
  { id: 'co2', label: 'CO₂', unit: '%' },
];

/** Keyed by item id. Jobs store these ids, so an id never changes its meaning. */
export const CHECKLIST_ITEMS = {
  customerConcerns: { text: 'Customer asked about faults and concerns' },
  location: { text: 'Boiler secure, with correct location and clearances', isSafetyItem: true },
  visibleDamage: { text: 'No soot, scorching, corrosion or leaks', isSafetyItem: true },
  flueRoute: { text: 'Whole flue supported, and terminal correctly sited', isSafetyItem: true },
  gasPipework: { text: 'Gas pipework and emergency control valve in good order', isSafetyItem: true },
  combustionAsFound: {
    text: 'Combustion correct as found, before any work',
    isSafetyItem: true,
    measurements: COMBUSTION_MEASUREMENTS,
  },
  gasType: { text: 'Gas supplied matches the data badge', isSafetyItem: true },
  wiring: { text: 'Wiring, earth and fuse rating correct', isSafetyItem: true },
  burner: { text: 'Burner, electrodes and heat exchanger serviced as the manual requires' },
  seals: { text: 'Combustion and case seals sound, or renewed', isSafetyItem: true },
  condensateTrap: { text: 'Condensate trap clean, filled and sealed', isSafetyItem: true },
  dischargePipes: { text: 'Condensate and pressure relief pipes discharge correctly' },
  expansionVessel: {
    text: 'Expansion vessel charge correct, with water pressure released',
    measurements: [{ id: 'vesselCharge', label: 'Vessel charge', unit: 'bar' }],
  },
  flush: { text: 'System flushed and cleaned' },
  waterTreatment: { text: 'Inhibitor at strength, and any system filter clean' },
  systemPressure: {
    text: 'System pressure correct, with no water leaks',
    measurements: [{ id: 'systemPressure', label: 'System pressure', unit: 'bar' }],
  },
  tightness: {
    text: 'Let-by and tightness tests passed, and disturbed joints gas tight',
    isSafetyItem: true,
    measurements: [{ id: 'tightnessDrop', label: 'Tightness drop', unit: 'mbar' }],
  },
  purge: { text: 'Gas pipework purged of air', isSafetyItem: true },

  complaint: { text: 'Reported fault and any fault code noted' },
  gasSupply: {
    text: 'Gas is on and reaches the boiler',
    measurements: [{ id: 'standingPressure', label: 'Standing pressure', unit: 'mbar' }],
  },
  earthContinuity: {
    text: 'Power off: earth continuity good',
    isSafetyItem: true,
    measurements: [{ id: 'earthContinuity', label: 'Earth continuity', unit: 'Ω' }],
  },
  shortCircuit: { text: 'Power off: no short circuit from live to neutral or earth', isSafetyItem: true },
  polarity: {
    text: 'Power on: voltage and polarity correct',
    isSafetyItem: true,
    measurements: [
      { id: 'liveNeutral', label: 'L–N', unit: 'V' },
      { id: 'liveEarth', label: 'L–E', unit: 'V' },
      { id: 'neutralEarth', label: 'N–E', unit: 'V' },
    ],
  },
  cause: { text: 'Cause found and noted' },
  repair: { text: 'Fault repaired, and any parts fitted noted' },
  electricalRetest: { text: 'Electrical checks passed again after disturbing wiring', isSafetyItem: true },

  flue: {
    text: 'Flue effective: clear, sealed, and no flue gas in the air intake or room',
    isSafetyItem: true,
    measurements: [{ id: 'intakeO2', label: 'Air intake O₂', unit: '%' }],
  },
  airSupply: { text: 'Combustion air supply and ventilation adequate', isSafetyItem: true },
  operatingPressure: {
    text: 'Operating pressure correct at maximum rate',
    isSafetyItem: true,
    measurements: [
      { id: 'inletPressure', label: 'Inlet', unit: 'mbar' },
      { id: 'burnerPressure', label: 'Burner', unit: 'mbar' },
    ],
  },
  heatInput: { text: 'Heat input agrees with the data badge', isSafetyItem: true },
  combustionAtMaximum: {
    text: 'Combustion correct at maximum rate',
    isSafetyItem: true,
    measurements: COMBUSTION_MEASUREMENTS,
  },
  combustionAtMinimum: {
    text: 'Combustion correct at minimum rate',
    isSafetyItem: true,
    measurements: COMBUSTION_MEASUREMENTS,
  },
  safeOperation: { text: 'Boiler lights and runs safely, and its safety devices work', isSafetyItem: true },

  heating: {
    text: 'Heating works and responds to its controls',
    measurements: [
      { id: 'flowTemperature', label: 'Flow', unit: '°C' },
      { id: 'returnTemperature', label: 'Return', unit: '°C' },
    ],
  },
  hotWater: {
    text: 'Hot water flow and temperature rise correct',
    measurements: [
      { id: 'hotWaterFlow', label: 'Flow', unit: 'l/min' },
      { id: 'temperatureRise', label: 'Rise', unit: '°C' },
    ],
  },
  demonstration: { text: 'Controls set and demonstrated, and manuals left with the customer' },
  benchmark: { text: "Boiler's Benchmark checklist filled in and signed" },
  notification: { text: 'Building Regulations notification and warranty registration arranged' },
  serviceLog: { text: "Boiler's service log filled in" },
  customerInformed: { text: 'Findings and any defects reported to the responsible person' },
} satisfies Record<string, ChecklistItem>;

export type ChecklistItemId = keyof typeof CHECKLIST_ITEMS;

/** The item that a gas rate test answers. */
export const HEAT_INPUT_ITEM_ID: ChecklistItemId = 'heatInput';
