import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, useAppTheme } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch: the platform's own is too small for a gloved thumb. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  const { palette, controlOutline } = useAppTheme();
  const color = isOn ? 'primary' : 'secondaryText';

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      style={[layoutStyles.row, styles.row, controlOutline, { backgroundColor: palette.surface }]}
      onPress={() => onChange(!isOn)}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <AppText variant="label" color={color}>
        {isOn ? 'On' : 'Off'}
      </AppText>
      <Icon name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'} color={color} size={48} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.small, paddingLeft: SPACING.medium, paddingRight: SPACING.small },
});
