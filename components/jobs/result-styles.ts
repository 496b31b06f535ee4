import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/theme';
import type { ChecklistResult } from '@/utils/jobs/checklist-entry';

export const RESULT_STYLES: Record<ChecklistResult, { icon: IconName; tone?: Tone }> = {
  pass: { icon: 'check-bold', tone: 'success' },
  fail: { icon: 'close-thick', tone: 'error' },
  na: { icon: 'minus-thick' },
  unset: { icon: 'help' },
};
