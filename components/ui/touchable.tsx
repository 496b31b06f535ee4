import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useServices } from '@/hooks/use-services';
import { TOUCH_TARGET_SIZE } from './theme';

const RIPPLE_COLOR = 'rgba(128, 140, 160, 0.4)';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Accepts quick repeated taps, which otherwise count as one. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: glove size, pressed state and haptic feedback. */
export function Touchable({
  onPress,
  isDisabled = false,
  isRepeatable = false,
  role = 'button',
  style,
  children,
  ...accessibilityProps
}: TouchableProps & { children: ReactNode }): ReactElement {
  const { playTapFeedback } = useServices();
  const isSecondTap = useDoubleTapGuard(isRepeatable);

  function handlePress(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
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
