import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme, type ColorName } from './theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'text', size = 28 }: IconProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden>
      <MaterialCommunityIcons name={name} color={palette[color]} size={size} />
    </View>
  );
}
