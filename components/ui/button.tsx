import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { layoutStyles } from './layout-styles';
import { DISABLED_OPACITY, MAIN_ACTION_HEIGHT, SPACING, TONES, useAppTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANT_COLORS = {
  /** A screen's one main action: 72 dp tall. */
  main: TONES.primary,
  primary: TONES.primary,
  secondary: TONES.neutral,
  /** Asks before deleting. */
  destructive: { fill: 'surface', content: 'error' },
  /** Deletes. */
  confirmDestructive: TONES.error,
} as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { palette, controlOutline } = useAppTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isMain = variant === 'main';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        layoutStyles.row,
        styles.button,
        controlOutline,
        { backgroundColor: palette[fill] },
        isMain && styles.main,
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} size={isMain ? 28 : 24} />}
      <AppText variant={isMain ? 'heading' : 'strong'} color={content} isCentered style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: SPACING.small },
  main: { minHeight: MAIN_ACTION_HEIGHT },
});
