import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { layoutStyles } from './layout-styles';
import { CORNER_RADIUS, FONTS, MAIN_ACTION_HEIGHT, SPACING, TOUCH_TARGET_SIZE, useAppTheme } from './theme';

type InputProps = Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'>;

export interface TextFieldProps extends InputProps {
  /** Visible above the field, and its accessibility label. */
  label: string;
  hint?: string;
  error?: string;
  /** Large bold digits, for meter readings and codes. */
  isLarge?: boolean;
  /** One line of text that wraps when it is wider than the field. */
  isWrapping?: boolean;
  /** Shown beside the field: a unit or a button. */
  accessory?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, isLarge, isWrapping, accessory, ...inputProps } = props;
  const { palette, controlOutline, isHighContrast } = useAppTheme();

  return (
    <View style={layoutStyles.column}>
      <AppText variant="label">{label}</AppText>
      <View style={layoutStyles.row}>
        <TextInput
          mode="outlined"
          aria-label={label}
          autoCorrect={false}
          // The iOS number pads have no Done key; this makes React Native add one.
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          multiline={isWrapping}
          submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
          error={error !== undefined}
          outlineColor={controlOutline.borderColor}
          outlineStyle={[styles.outline, isHighContrast && { borderWidth: controlOutline.borderWidth }]}
          style={[styles.field, { backgroundColor: palette.surface, fontSize: isLarge ? 32 : 20 }]}
          contentStyle={[
            isLarge ? styles.largeInput : styles.input,
            isWrapping && styles.wrappingInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          maxFontSizeMultiplier={isLarge ? 1.1 : 2}
          {...inputProps}
        />
        {accessory}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
  outline: { borderRadius: CORNER_RADIUS },
  input: { minHeight: TOUCH_TARGET_SIZE },
  largeInput: { minHeight: MAIN_ACTION_HEIGHT, ...FONTS.bold },
  // Paper gives a multiline input no padding on Android, and `paddingVertical` would lose to its longhands.
  wrappingInput: { paddingTop: SPACING.medium, paddingBottom: SPACING.medium },
  multilineInput: { minHeight: 2 * TOUCH_TARGET_SIZE, paddingTop: SPACING.medium, paddingBottom: SPACING.medium },
});
