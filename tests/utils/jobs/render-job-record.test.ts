import {
  buildCombustionMeasurements,
  buildScanRecord,
  createJobServices,
  GAS_RATE_RESULT,
  SPECIAL_CHARACTER_TEXT,
  storeCompletedJob,
} from '@/tests/support/job-builders';
import { getRecordFileName, renderJobRecord } from '@/utils/jobs/record/render-job-record';

const ENGINEER = { engineerName: 'Test Engineer', businessName: 'Example Heating', gasSafeNumber: '000000' };

async function buildJob(options) {
  return storeCompletedJob(await createJobServices(), options);
}

function renderText(job, engineer = ENGINEER) {
  const [, body] = renderJobRecord(job, engineer).split('<body>');
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  'Example Heating Gas Safe registration number 000000',
  'Engineer Test Engineer',
  'Address 12 High Street',
  'Completed 15 Jun 2026, 10:00',
  'Model Testmake Combi 30 GC number 47-999-01',
  'Serial number AB1',
  'Notes Left working',
  '17.46 kW net heat input',
  'Start 100.000 m³ End 100.030 m³ Duration 60 s Natural gas 38.76 MJ/m³',
  'Engineer&#39;s signature',
  'Customer&#39;s signature',
  "It is not a landlord's gas safety record",
])('the record has %p', async (expectedText) => {
  const fields = { addressLabel: '12 High Street', serial: 'AB1', notes: 'Left working' };

  expect(renderText(await buildJob({ fields, gasRateResult: GAS_RATE_RESULT }))).toContain(expectedText);
});

test('an item has its result, readings, flags, ratio and note', async () => {
  const combustionAtMaximum = { measurements: buildCombustionMeasurements('360', '9,6'), note: 'Case on' };

  expect(renderText(await buildJob({ entries: { combustionAtMaximum } }))).toContain(
    'maximum rate Pass CO 360 ppm ▲ Above 350 ppm CO₂ 9.6 % CO/CO₂ ratio 0.0038 Case on',
  );
});

test('the safety outcome and the failures come before the address', async () => {
  const job = await buildJob({
    entries: { airSupply: { result: 'fail', note: 'Vent blocked' } },
    safetyOutcome: { classification: 'at_risk', action: 'turned_off' },
  });

  expect(renderText(job)).toMatch(
    /Safety outcome: At Risk – Turned off.*Failed: “Combustion air.*Vent blocked.*Address/,
  );
});

test('a boiler that was put right has no "Do not use" line', async () => {
  const job = await buildJob({
    entries: { airSupply: { result: 'fail' } },
    safetyOutcome: { classification: 'put_right', action: null },
  });

  expect(renderText(job)).not.toContain('Do not use');
});

test('an amended job gives the date of the amendment', async () => {
  const amendedAt = new Date(2026, 6, 1, 8, 30).toISOString();

  expect(renderText({ ...(await buildJob()), amendedAt })).toContain('Amended 1 Jul 2026, 08:30');
});

test('an ambiguous age gives both dates', async () => {
  const dates = [
    { madeIn: 'March 2021', age: '5 years' },
    { madeIn: 'March 2011', age: '15 years' },
  ];
  const boilerAge = { dates, note: 'This code can mean either date', warning: null };

  expect(renderText({ ...(await buildJob()), boilerAge })).toContain(
    'Age 5 years, made March 2021, or 15 years, made March 2011. This code can mean either date',
  );
});

test('an unconfirmed expected rate is called the catalogue figure', async () => {
  const job = await buildJob({ gasRateResult: { ...GAS_RATE_RESULT, isExpectedRateConfirmed: false } });

  expect(renderText(job)).toContain('Catalogue figure 18.00 kW');
});

test('a job with no boiler, address or engineer prints no placeholder value', async () => {
  const engineer = { engineerName: '', businessName: '', gasSafeNumber: '' };

  expect(renderText(await buildJob({ boilerModel: null }), engineer)).not.toMatch(/null|undefined|false|Gas Safe/);
});

test('no typed field can add an element', async () => {
  const text = '</style></title><script>';
  const job = await buildJob({
    boilerModel: null,
    scanRecord: buildScanRecord({ manufacturer: text, model: text, gcNumber: text }),
    fields: { addressLabel: text, serial: text, fdCode: text, notes: text },
    entries: { hotWater: { result: 'fail', note: text } },
  });

  expect(renderJobRecord(job, { engineerName: text, businessName: text, gasSafeNumber: text })).not.toContain(
    '<script',
  );
});

test('special characters stay in the text', async () => {
  expect(renderText(await buildJob({ fields: { notes: SPECIAL_CHARACTER_TEXT } }))).toContain(
    '&lt;script&gt;&quot;Tŷ&quot; O&#39;Łąka&lt;/script&gt; 100%_ a/b\\c 🔥',
  );
});

test.each([
  ['12 High Street', 'Service 12 High Street 2026-06-15.pdf'],
  ['', 'Service 2026-06-15.pdf'],
  [SPECIAL_CHARACTER_TEXT, "Service script Tŷ O'Łąka -script 100%_ a-b-c 🔥 2026-06-15.pdf"],
])('the file name for the address %p is %p', async (addressLabel, expectedFileName) => {
  expect(getRecordFileName(await buildJob({ fields: { addressLabel } }))).toBe(expectedFileName);
});

test("warns when a test's gas is not the boiler's", async () => {
  const job = await buildJob({ gasRateResult: { ...GAS_RATE_RESULT, gasType: 'LPG' } });

  expect(renderText(job)).toContain('Rated as LPG, but this model is listed for natural gas');
});

test('puts the flagged reading of a passed item above the address', async () => {
  const job = await buildJob({
    entries: { combustionAtMaximum: { measurements: buildCombustionMeasurements('400', '') } },
  });

  expect(renderText(job)).toMatch(/Above 350 ppm.*Address/);
});
