import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { LinkCard } from './link-card';

/** A one-line link to another screen. */
export function LinkRow({ icon, label, href }: { icon: IconName; label: string; href: Href }): ReactElement {
  return (
    <LinkCard icon={icon} label={label} onPress={() => router.push(href)}>
      <AppText variant="strong">{label}</AppText>
    </LinkCard>
  );
}
