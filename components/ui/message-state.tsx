import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SPACING } from './theme';

interface MessageStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  detail?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, offline or error state. */
export function MessageState({ icon, title, detail, children }: MessageStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <View style={styles.message}>
        <Icon name={icon} color="primary" size={56} />
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText color="secondaryText" isCentered>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.small },
  message: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.medium },
});
