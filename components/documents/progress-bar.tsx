import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { SPACING, useAppTheme } from '@/components/ui/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const { palette, controlOutline } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={SPACING.medium}
        borderRadius={SPACING.small}
        borderWidth={controlOutline.borderWidth}
        borderColor={controlOutline.borderColor}
        color={palette.primary}
      />
    </View>
  );
}
