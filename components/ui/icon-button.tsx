import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { CORNER_RADIUS, DISABLED_OPACITY, TONES, useAppTheme, type Tone } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'neutral', style, ...touchableProps }: IconButtonProps): ReactElement {
  const { palette, controlOutline, isHighContrast } = useAppTheme();
  const { fill, content } = TONES[tone];
  const headerOutline = { borderWidth: isHighContrast ? 2 : 0, borderColor: palette.onHeader };

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        tone === 'header' ? headerOutline : controlOutline,
        { backgroundColor: palette[fill] },
        touchableProps.isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: CORNER_RADIUS },
});
