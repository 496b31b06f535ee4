import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useDispatchMeasurement, useGasRateDraft, useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import type { MeterType } from '@/utils/gas-rate/gas-rate-test';

const METER_TYPE_CHOICES = [
  { value: 'metric', label: 'Metric m³' },
  { value: 'imperial', label: 'Imperial ft³' },
] as const;

const METHOD_CHOICES = [
  { value: false, label: 'Readings' },
  { value: true, label: 'Test dial' },
];

export function MeterTypeChoices(): ReactElement {
  const { meterType, isTestDial } = useGasRateDraft();
  const { setValue } = useGasRateForm();
  const dispatch = useDispatchMeasurement();

  function changeMethod(isNowTestDial: boolean): void {
    if (isNowTestDial === isTestDial) return;
    // The time between two readings is not the time of one turn of the dial.
    dispatch({ type: 'DURATION_TYPED', text: '' });
    setValue('isTestDial', isNowTestDial);
  }

  function changeMeterType(newMeterType: MeterType): void {
    if (newMeterType === 'metric') changeMethod(false);
    setValue('meterType', newMeterType);
  }

  return (
    <View style={layoutStyles.column}>
      <ChoiceGroup
        label="Meter type"
        isLabelHidden
        choices={METER_TYPE_CHOICES}
        value={meterType}
        onChange={changeMeterType}
      />
      {meterType === 'imperial' && (
        <ChoiceGroup label="Method" isLabelHidden choices={METHOD_CHOICES} value={isTestDial} onChange={changeMethod} />
      )}
    </View>
  );
}
