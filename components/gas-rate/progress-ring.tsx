import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '@/components/ui/theme';

/** The width of a 320 dp phone inside its margins. */
const SIZE = 288;
const STROKE_WIDTH = 16;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** A ring filled clockwise from the top; `fraction` is 0 to 1. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...RING} stroke={palette.divider} />
      <Circle
        {...RING}
        stroke={palette.primary}
        strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
