import type { ReactElement } from 'react';
import { AppText } from './app-text';
import type { IconName } from './icon';
import { LinkCard } from './link-card';

interface LinkRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
}

/** A LinkCard with an icon, a title and an optional second line. */
export function LinkRow({ hint, ...linkCardProps }: LinkRowProps): ReactElement {
  return (
    <LinkCard accessibilityHint={hint} {...linkCardProps}>
      <AppText variant="strong">{linkCardProps.label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </LinkCard>
  );
}
