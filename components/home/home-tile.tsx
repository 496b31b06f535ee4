import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout-styles';
import { SPACING, TONES, useAppTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';

interface HomeTileProps {
  icon: IconName;
  label: string;
  tone?: 'primary' | 'neutral';
  href: Href;
}

export function HomeTile({ icon, label, tone = 'neutral', href }: HomeTileProps): ReactElement {
  const { palette, cardOutline } = useAppTheme();
  const { fill, content } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      style={[layoutStyles.wrappingCell, styles.tile, cardOutline, { backgroundColor: palette[fill] }]}
      onPress={() => router.push(href)}
    >
      <Icon name={icon} color={tone === 'primary' ? content : 'primary'} size={56} />
      <AppText variant="heading" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: 136, alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.medium },
});
