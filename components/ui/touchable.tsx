import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useServices } from '@/hooks/use-services';
import { TOUCH_TARGET_SIZE } from './theme';

const DOUBLE_TAP_INTERVAL_MS = 500;
const RIPPLE_COLOR = 'rgba(128, 140, 160, 0.4)';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** By default the second tap of a double tap is dropped, since a gloved finger bounces. */
  isRepeatable?: boolean;
  /** For a control that appears where another was just tapped: it drops the rest of that double tap. */
  isUnderLastTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: glove size, pressed state and haptic feedback. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  isUnderLastTap = false,
  role = 'button',
  style,
  children,
  ...accessibilityProps
}: TouchableProps & { children: ReactNode }): ReactElement {
  const { playTapFeedback } = useServices();
  const lastPressMsRef = useRef(-Infinity);

  useEffect(() => {
    if (isUnderLastTap) lastPressMsRef.current = performance.now();
  }, [isUnderLastTap]);

  function handlePress(): void {
    const pressMs = performance.now();
    if (!isRepeatable && pressMs - lastPressMsRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = pressMs;
    playTapFeedback();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={RIPPLE_COLOR}
      style={[styles.touchable, style]}
      onPress={handlePress}
      {...accessibilityProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
