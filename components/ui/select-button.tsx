import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, useAppTheme } from './theme';
import { Touchable } from './touchable';

interface SelectButtonProps {
  label: string;
  valueText: string;
  onPress: () => void;
}

/** Shows a field's current choice, and opens its list. */
export function SelectButton({ label, valueText, onPress }: SelectButtonProps): ReactElement {
  const { palette, controlOutline } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      style={[layoutStyles.row, styles.button, controlOutline, { backgroundColor: palette.surface }]}
      onPress={onPress}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="strong">{valueText}</AppText>
      </View>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.small / 2, paddingHorizontal: SPACING.medium },
});
