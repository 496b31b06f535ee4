import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, useAppTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface LinkCardProps extends TouchableProps {
  /** Read by screen readers in place of `children`. */
  label: string;
  icon?: IconName;
  children: ReactNode;
}

/** A list row that opens something. */
export function LinkCard({ label, icon, style, children, ...touchableProps }: LinkCardProps): ReactElement {
  const { palette, cardOutline } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      style={[layoutStyles.row, styles.card, cardOutline, { backgroundColor: palette.surface }, style]}
      {...touchableProps}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="primary" />
        </View>
      )}
      <View style={layoutStyles.fill}>{children}</View>
      <Icon name="chevron-right" color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.medium, paddingRight: SPACING.small },
  icon: { marginRight: SPACING.small },
});
