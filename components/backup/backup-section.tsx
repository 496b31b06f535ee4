import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { BackUpButton } from './back-up-button';
import { BackupStatus } from './backup-status';
import { RestoreButton } from './restore-button';

export function BackupSection(): ReactElement {
  return (
    <Section title="Backup">
      <Card>
        <AppText color="secondaryText">
          Your jobs are only on this phone until you back them up. Keep the file somewhere else, and private.
        </AppText>
        <BackupStatus />
        <BackUpButton label="Back up" />
        <RestoreButton />
      </Card>
    </Section>
  );
}
