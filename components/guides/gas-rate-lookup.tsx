import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { GAS_TYPE_CHOICES } from '@/components/gas-rate/gas-rate-choices';
import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { useSettings } from '@/hooks/settings/use-settings';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { createCvSchema } from '@/utils/gas-rate/field-schemas';
import { getDefaultCv, type GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import {
  buildGasRateTable,
  getMeterTest,
  METER_TESTS,
  METRIC_TESTS,
  type MeterTest,
} from '@/utils/guides/gas-rate-table';
import { GuideTableView } from './guide-table-view';

/** The heading repeats this often, so that one is always on the screen. */
const ROWS_PER_HEADING = 8;

const TEST_CHOICES = METER_TESTS.map((value) => ({ value, label: value.label }));

/** It opens on the gas, calorific value and meter of `draft`, if there is one. */
export function GasRateLookup({ draft }: { draft: GasRateDraft | null }): ReactElement {
  const settings = useSettings();
  const [gasType, setGasType] = useState<GasType>(draft?.gasType ?? 'natural gas');
  const [meterTest, setMeterTest] = useState<MeterTest>(
    draft ? getMeterTest(draft) : METRIC_TESTS[settings.defaultDurationSec],
  );
  const cvMJ = Number(createCvSchema(gasType).safeParse(draft?.cvMJ).data ?? getDefaultCv(gasType, settings));
  const { columns, rows } = buildGasRateTable(meterTest, { gasType, cvMJ });

  return (
    <Section title="Look-up table">
      <ChoiceGroup label="Gas type" isLabelHidden choices={GAS_TYPE_CHOICES} value={gasType} onChange={setGasType} />
      <SelectField label="Meter and test" choices={TEST_CHOICES} value={meterTest} onChange={setMeterTest} />
      <AppText variant="caption" color="secondaryText">
        At a calorific value of {cvMJ} MJ/m³
      </AppText>
      {chunk(rows, ROWS_PER_HEADING).map((rowBatch, index) => (
        <GuideTableView key={index} table={{ columns, rows: rowBatch }} isNumeric />
      ))}
    </Section>
  );
}
