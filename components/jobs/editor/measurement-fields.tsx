import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ReadingFlag } from '@/components/jobs/reading-flag';
import { ReadingLine } from '@/components/jobs/reading-line';
import { AppText } from '@/components/ui/app-text';
import { DecimalField } from '@/components/ui/decimal-field';
import { layoutStyles } from '@/components/ui/layout-styles';
import { calculateCombustionRatio, getLimitFlag, isInvalidMeasurement } from '@/utils/jobs/assess-measurements';
import type { ChecklistMeasurement } from '@/utils/jobs/checklist-entry';

/** Three fields share a line on a 320 dp phone, and stack as the font scale grows. */
const MIN_FIELD_WIDTH = 80;

interface MeasurementFieldsProps {
  measurements: ChecklistMeasurement[];
  onChange: (measurements: ChecklistMeasurement[]) => void;
}

export function MeasurementFields({ measurements, onChange }: MeasurementFieldsProps): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const ratio = calculateCombustionRatio(measurements);

  function changeValue(id: string, value: string): void {
    onChange(measurements.map((measurement) => (measurement.id === id ? { ...measurement, value } : measurement)));
  }

  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        {measurements.map((measurement) => (
          <View key={measurement.id} style={{ flexGrow: 1, flexBasis }}>
            <DecimalField
              label={`${measurement.label} (${measurement.unit})`}
              value={measurement.value}
              error={isInvalidMeasurement(measurement) ? 'Not a number' : undefined}
              onChangeText={(value) => changeValue(measurement.id, value)}
            />
          </View>
        ))}
      </View>
      {compact(measurements.map(getLimitFlag)).map((flag) => (
        <ReadingFlag key={flag} message={flag} />
      ))}
      {ratio && <ReadingLine {...ratio} />}
      <AppText variant="caption" color="secondaryText">
        Limit: see the manual
      </AppText>
    </>
  );
}
