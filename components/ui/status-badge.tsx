import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, TONES, useAppTheme, type Tone } from './theme';

export interface StatusBadgeProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function StatusBadge({ label, icon, tone = 'neutral' }: StatusBadgeProps): ReactElement {
  const { palette } = useAppTheme();
  const { fill, content } = TONES[tone];
  const borderColor = palette[tone === 'neutral' ? 'outline' : fill];

  return (
    <View style={[layoutStyles.row, styles.badge, { backgroundColor: palette[fill], borderColor }]}>
      <Icon name={icon} color={content} size={18} />
      <AppText variant="label" color={content} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: SPACING.extraLarge,
    paddingHorizontal: SPACING.small,
    gap: SPACING.small / 2,
    borderWidth: 1,
    borderRadius: SPACING.small,
  },
});
