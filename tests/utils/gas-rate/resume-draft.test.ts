import { buildGasRateDraft } from '@/tests/support/build-gas-rate-draft';
import { getResumeAction } from '@/utils/gas-rate/resume-draft';

const FIRST_BOILER = { boilerModelId: 'first' };

test.each([
  ['the same boiler', 'RESUME', FIRST_BOILER],
  ['Home', 'RESUME', {}],
  ['another boiler', 'ASK', { boilerModelId: 'second' }],
  ['another scan of the same model', 'ASK', { boilerModelId: 'first', scanRecordId: 'scan' }],
])('with stored readings, opening from %s gives %s', (_origin, expectedAction, subject) => {
  const draft = buildGasRateDraft({ startReading: '48.104' }, { subject: FIRST_BOILER });

  expect(getResumeAction(draft, subject)).toBe(expectedAction);
});

test('replaces a draft in which nothing was typed', () => {
  expect(getResumeAction(buildGasRateDraft({}, { gasType: 'LPG' }), {})).toBe('REPLACE');
});

test('keeps a typed expected rate for the same boiler', () => {
  const draft = buildGasRateDraft({}, { subject: FIRST_BOILER, expectedKw: '30', isExpectedConfirmed: true });

  expect(getResumeAction(draft, FIRST_BOILER)).toBe('RESUME');
});
