import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DecimalField } from '@/components/ui/decimal-field';
import { IconButton } from '@/components/ui/icon-button';
import type { TextFieldProps } from '@/components/ui/text-field';
import { MAIN_ACTION_HEIGHT } from '@/components/ui/theme';
import { useDispatchMeasurement, useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { READING_POSITIONS, type ReadingPosition } from '@/utils/gas-rate/reading-position';

interface ReadingFieldProps extends Pick<TextFieldProps, 'hint' | 'error' | 'autoFocus' | 'onBlur'> {
  position: ReadingPosition;
}

/** One of the draft's two meter readings, with its camera button. */
export function ReadingField({ position, ...textFieldProps }: ReadingFieldProps): ReactElement {
  const { measurement } = useGasRateDraft();
  const dispatch = useDispatchMeasurement();
  const { label, fieldName, typedEventType } = READING_POSITIONS[position];

  return (
    <DecimalField
      label={label}
      isLarge
      value={measurement[fieldName]}
      onChangeText={(text) => dispatch({ type: typedEventType, text })}
      accessory={
        <IconButton
          icon="camera-outline"
          label={`Photograph the meter at the ${position}`}
          style={styles.cameraButton}
          onPress={() => router.push({ pathname: '/meter-scan', params: { position } })}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  cameraButton: { minWidth: MAIN_ACTION_HEIGHT, minHeight: MAIN_ACTION_HEIGHT },
});
