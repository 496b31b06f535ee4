import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from './app-bar';
import { layoutStyles } from './layout-styles';
import { SPACING, useAppTheme } from './theme';

/** Space kept below the caret, so that a focused field's error stays above the footer. */
const CARET_CLEARANCE = 72;

interface ScreenProps extends AppBarProps {
  /** The main action, pinned above the keyboard and the system bar. */
  footer?: ReactNode;
  /** False when the content fills the screen or scrolls by itself; it then gets no page margins. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
  ...appBarProps
}: ScreenProps): ReactElement {
  const { palette } = useAppTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[layoutStyles.fill, { backgroundColor: palette.background }]}>
      <AppBar {...appBarProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          style={layoutStyles.fill}
          contentContainerStyle={layoutStyles.page}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { backgroundColor: palette.surface, borderColor: palette.divider }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
      <View style={{ height: bottomInset, backgroundColor: footer ? palette.surface : palette.background }} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small, gap: SPACING.small, borderTopWidth: 1 },
});
