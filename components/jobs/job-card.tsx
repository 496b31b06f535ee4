import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { layoutStyles } from '@/components/ui/layout-styles';
import { LinkCard } from '@/components/ui/link-card';
import { StatusBadge, type StatusBadgeProps } from '@/components/ui/status-badge';
import { SPACING } from '@/components/ui/theme';
import {
  formatJobAddress,
  formatJobBoiler,
  formatSafetyOutcome,
  JOB_STATUS_LABELS,
  JOB_TYPE_LABELS,
} from '@/utils/jobs/describe-job';
import { getJobDate, isUnsafe, type Job, type JobStatus, type SafetyOutcome } from '@/utils/jobs/job';
import { formatDate } from '@/utils/text/format-date';

const STATUS_STYLES: Record<JobStatus, Omit<StatusBadgeProps, 'label'>> = {
  draft: { icon: 'pencil-outline', tone: 'neutral' },
  in_progress: { icon: 'progress-wrench', tone: 'primary' },
  // Not green: a completed job may have left the boiler unsafe.
  completed: { icon: 'lock-outline', tone: 'neutral' },
};

function getOutcomeBadge(outcome: SafetyOutcome): StatusBadgeProps {
  const label = formatSafetyOutcome(outcome);
  return isUnsafe(outcome) ? { label, icon: 'alert-octagon', tone: 'error' } : { label, icon: 'shield-check-outline' };
}

interface JobCardProps {
  job: Job;
  onSelect: (jobId: string) => void;
}

export function JobCard({ job, onSelect }: JobCardProps): ReactElement {
  const address = formatJobAddress(job);
  const detailLines = [formatJobBoiler(job), `${JOB_TYPE_LABELS[job.type]} · ${formatDate(getJobDate(job))}`];
  const badges = compact([
    { label: JOB_STATUS_LABELS[job.status], ...STATUS_STYLES[job.status] },
    job.safetyOutcome && getOutcomeBadge(job.safetyOutcome),
  ]);
  const label = [address, ...detailLines, ...badges.map((badge) => badge.label)].join(', ');

  return (
    <LinkCard label={label} onPress={() => onSelect(job.id)}>
      <AppText variant="strong">{address}</AppText>
      <AppText variant="caption" color="secondaryText">
        {detailLines.join('\n')}
      </AppText>
      <View style={[layoutStyles.wrappingRow, styles.badges]}>
        {badges.map((badge) => (
          <StatusBadge key={badge.label} {...badge} />
        ))}
      </View>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: SPACING.small },
});
