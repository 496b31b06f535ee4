import type { ReactElement } from 'react';
import { navigateToGuide } from '@/components/navigation';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { LinkCard } from '@/components/ui/link-card';
import { Section } from '@/components/ui/section';
import type { Guide } from '@/utils/guides/guide';
import { GUIDES } from '@/utils/guides/guides';

const GUIDE_ICONS: Record<Guide['id'], IconName> = {
  'annual-service': 'wrench-outline',
  commissioning: 'clipboard-check-outline',
  'fault-finding': 'flash-alert-outline',
  'gas-rating': 'meter-gas-outline',
};

export function GuidesSection(): ReactElement {
  return (
    <Section title="Service guides">
      {GUIDES.map(({ id, title, summary }) => (
        <LinkCard
          key={id}
          icon={GUIDE_ICONS[id]}
          label={`${title} guide`}
          accessibilityHint={summary}
          onPress={() => navigateToGuide(id)}
        >
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </LinkCard>
      ))}
    </Section>
  );
}
