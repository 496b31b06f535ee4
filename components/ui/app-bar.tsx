import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './app-text';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { layoutStyles } from './layout-styles';
import { SPACING, useAppTheme } from './theme';

export interface AppBarProps {
  title: string;
  /** Default: the back button. */
  leading?: ReactNode;
  /** A StatusBadge beside the title, or below it on a narrow phone. */
  badge?: ReactNode;
  /** IconButtons with the 'header' tone. */
  trailing?: ReactNode;
}

export function AppBar({ title, leading, badge, trailing }: AppBarProps): ReactElement {
  const { palette } = useAppTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.small;

  return (
    <View style={[layoutStyles.row, styles.bar, { backgroundColor: palette.header, paddingTop }]}>
      {leading ?? <IconButton icon="arrow-left" label="Back" tone="header" onPress={goBack} />}
      <View style={styles.title}>
        {/* The bar does not scroll, so its title is capped to leave the page room at 200 % font scale. */}
        <AppText
          variant="heading"
          role="heading"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          style={layoutStyles.shrink}
        >
          {title}
        </AppText>
        {badge}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.medium, paddingBottom: SPACING.small },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: SPACING.small / 2,
  },
});
