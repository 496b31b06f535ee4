import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, TONES, useAppTheme, type Tone } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** The fill and icon while selected. Default: primary, with a tick. */
  selectedTone?: Tone;
  selectedIcon?: IconName;
}

interface ChoiceGroupProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  choices: readonly Choice<Value>[];
  /** A value that no choice has selects none. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Default: all on one line. Choices that do not fit wrap. */
  columnCount?: number;
  error?: string;
}

export function ChoiceGroup<Value>(props: ChoiceGroupProps<Value>): ReactElement {
  const { label, isLabelHidden, choices, value, onChange, columnCount = choices.length, error } = props;
  const { palette, controlOutline } = useAppTheme();
  // Slightly less than an equal share, to leave room for the gaps.
  const minWidth = `${100 / columnCount - 3}%` as const;

  return (
    <View style={layoutStyles.column}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={layoutStyles.wrappingRow}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          const { fill, content } = TONES[isSelected ? (choice.selectedTone ?? 'primary') : 'neutral'];
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              isRepeatable
              style={[styles.choice, controlOutline, { minWidth, backgroundColor: palette[fill] }]}
              onPress={() => onChange(choice.value)}
            >
              {isSelected && <Icon name={choice.selectedIcon ?? 'check-bold'} color={content} size={18} />}
              <AppText variant="strong" color={content} isCentered style={layoutStyles.shrink}>
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small / 2,
    padding: SPACING.small / 2,
  },
});
