import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { layoutStyles } from './layout-styles';
import { SPACING, TONES, useAppTheme } from './theme';

const TONE_ICONS = {
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-octagon',
} as const;

export interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  message: string;
  detail?: string;
}

/** A flag or a status, announced when it appears. */
export function Notice({ tone = 'neutral', icon = TONE_ICONS[tone], message, detail }: NoticeProps): ReactElement {
  const { palette, cardOutline } = useAppTheme();
  const { fill, content } = TONES[tone];
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[layoutStyles.row, styles.notice, cardOutline, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} color={content} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong" color={content}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={content}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.small, paddingHorizontal: SPACING.medium, gap: SPACING.medium, minHeight: 56 },
});
