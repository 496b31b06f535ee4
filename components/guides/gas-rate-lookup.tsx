import { chunk } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { useSettings } from '@/hooks/settings/use-settings';
import { gasTypeSchema, type GasType } from '@/utils/catalogue/boiler-model';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';
import { buildGasRateTable, METER_TESTS, METRIC_TESTS, type MeterTest } from '@/utils/guides/gas-rate-table';
import { GuideTableView } from './guide-table-view';

/** The heading repeats this often, so that one is always on the screen. */
const ROWS_PER_HEADING = 8;

const GAS_CHOICES = gasTypeSchema.options.map((value) => ({ value, label: GAS_PROPERTIES[value].label }));
const TEST_CHOICES = METER_TESTS.map((value) => ({ value, label: value.label }));

export function GasRateLookup(): ReactElement {
  const { defaultCv, defaultDurationSec } = useSettings();
  const [gasType, setGasType] = useState<GasType>('natural gas');
  const [meterTest, setMeterTest] = useState<MeterTest>(METRIC_TESTS[defaultDurationSec]);
  const cvMJ = gasType === 'natural gas' ? defaultCv : GAS_PROPERTIES[gasType].defaultCvMJ;
  const { columns, rows } = buildGasRateTable(meterTest, { gasType, cvMJ });

  return (
    <Section title="Look-up table">
      <ChoiceGroup label="Gas type" isLabelHidden choices={GAS_CHOICES} value={gasType} onChange={setGasType} />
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
