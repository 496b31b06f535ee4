import { buildGasRateDraft } from '@/tests/support/build-gas-rate-draft';
import { moveMeasurement, resumeDraft } from '@/utils/gas-rate/resume-draft';

const READING = { startReading: '48.104' };
const FIRST_BOILER = { subject: { boilerModelId: 'first' }, boiler: { model: 'Combi 24' } };
const SECOND_BOILER = { subject: { boilerModelId: 'second' }, boiler: { model: 'Combi 30' } };
const TYPED_RATE = { expectedKw: '25.5', expectedSource: 'TYPED' };
const HOUR_LATER = { measuredAtMs: 3_600_000 };

describe('resumeDraft with stored readings', () => {
  const storedDraft = buildGasRateDraft(READING, FIRST_BOILER);

  test.each([
    ['for the same boiler', FIRST_BOILER],
    ['from Home', {}],
  ])('resumes when opened %s', (_situation, opening) => {
    expect(resumeDraft(storedDraft, buildGasRateDraft({}, opening))).toBe(storedDraft);
  });

  test.each([
    ['for another boiler', SECOND_BOILER],
    [
      'for another scan of the same model',
      { ...FIRST_BOILER, subject: { boilerModelId: 'first', scanRecordId: 'scan' } },
    ],
    ["after the boiler's name was edited", { ...FIRST_BOILER, boiler: { model: 'Combi 40' } }],
    ['for the same model an hour later', { ...FIRST_BOILER, ...HOUR_LATER }],
  ])('asks when opened %s', (_situation, opening) => {
    expect(resumeDraft(storedDraft, buildGasRateDraft({}, opening))).toBeNull();
  });
});

describe('resumeDraft with no stored readings', () => {
  test('keeps a typed expected rate', () => {
    expect(resumeDraft(buildGasRateDraft({}, TYPED_RATE), buildGasRateDraft()).expectedKw).toBe('25.5');
  });

  test.each([
    { gasType: 'LPG', cvMJ: '95.65' },
    { meterType: 'imperial', isTestDial: true, dialVolumeFt3: 2 },
    { timerDurationSec: 120, isTimerChosen: true },
  ])('keeps the choices %j', (choices) => {
    expect(resumeDraft(buildGasRateDraft({}, choices), buildGasRateDraft())).toMatchObject(choices);
  });

  test('takes the current default calorific value', () => {
    expect(resumeDraft(buildGasRateDraft({}, TYPED_RATE), buildGasRateDraft({}, { cvMJ: '40' })).cvMJ).toBe('40');
  });

  test('drops an expected rate that is an hour old', () => {
    expect(resumeDraft(buildGasRateDraft({}, TYPED_RATE), buildGasRateDraft({}, HOUR_LATER)).expectedKw).toBe('');
  });
});

describe('moveMeasurement', () => {
  const storedDraft = buildGasRateDraft(READING, { ...FIRST_BOILER, ...TYPED_RATE });

  test("keeps the badge's figure for a job on the same boiler", () => {
    const jobDraft = buildGasRateDraft({}, { ...FIRST_BOILER, subject: { jobId: 'job' } });

    expect(moveMeasurement(storedDraft, jobDraft).expectedKw).toBe('25.5');
  });

  test("drops the badge's figure for another boiler", () => {
    expect(moveMeasurement(storedDraft, buildGasRateDraft({}, SECOND_BOILER)).expectedKw).toBe('');
  });

  test('asks for the gas when a test from Home moves to a boiler of unknown fuel', () => {
    const newDraft = buildGasRateDraft({}, { ...SECOND_BOILER, gasType: null });

    expect(moveMeasurement(buildGasRateDraft(READING), newDraft).gasType).toBeNull();
  });

  test('keeps the gas that the test was rated with', () => {
    const lpgDraft = buildGasRateDraft({}, { ...SECOND_BOILER, gasType: 'LPG', cvMJ: '95.65' });

    expect(moveMeasurement(storedDraft, lpgDraft)).toMatchObject({ gasType: 'natural gas', cvMJ: '38.76' });
  });
});
