import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '@/components/ui/layout-styles';
import { StatusBadge } from '@/components/ui/status-badge';
import { useAnnouncement } from '@/hooks/use-announcement';

export function ReadingFlag({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={layoutStyles.row}>
      <StatusBadge tone="warning" icon="alert" label={message} />
    </View>
  );
}
