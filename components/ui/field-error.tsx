import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';
import { Icon } from './icon';
import { layoutStyles } from './layout-styles';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={layoutStyles.row}>
      <Icon name="alert-circle" color="error" size={24} />
      <AppText variant="strong" color="error" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}
