import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { FONTS, useAppTheme, type ColorName } from './theme';

/** `maxScale` caps the font scale of the large numerals, which would overflow at 200 %. */
const VARIANTS = {
  countdown: { fontSize: 120, lineHeight: 136, weight: 'bold', maxScale: 1 },
  result: { fontSize: 44, lineHeight: 52, weight: 'bold', maxScale: 1.1 },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: undefined },
  heading: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: undefined },
  strong: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: undefined },
  body: { fontSize: 18, lineHeight: 24, weight: 'regular', maxScale: undefined },
  /** A field's or a fact's name. Bold in high contrast. */
  label: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: undefined },
  caption: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: undefined },
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  children: ReactNode;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }: AppTextProps): ReactElement {
  const { palette, isHighContrast } = useAppTheme();
  const { weight, maxScale, ...size } = VARIANTS[variant];
  const font = FONTS[variant === 'label' && isHighContrast ? 'bold' : weight];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[size, font, { color: palette[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
