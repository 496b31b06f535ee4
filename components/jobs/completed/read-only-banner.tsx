import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useReopenJob } from '@/hooks/jobs/use-job-mutations';
import { useAnnouncement } from '@/hooks/use-announcement';

export function ReadOnlyBanner({ jobId }: { jobId: string }): ReactElement {
  const { mutate: reopenJob, isPending } = useReopenJob(jobId);
  useAnnouncement('Job completed');
  return (
    <View style={layoutStyles.wrappingRow}>
      <View style={[layoutStyles.row, layoutStyles.grow]}>
        <Icon name="lock-outline" />
        <AppText variant="strong" style={layoutStyles.shrink}>
          Completed – read-only
        </AppText>
      </View>
      <Button label="Reopen" style={layoutStyles.grow} isBusy={isPending} onPress={() => reopenJob()} />
    </View>
  );
}
