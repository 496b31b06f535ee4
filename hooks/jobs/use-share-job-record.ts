import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import type { FullJob } from '@/utils/jobs/job';
import { getRecordFileName, renderJobRecord } from '@/utils/jobs/record/render-job-record';

export function useShareJobRecord(): UseMutationResult<void, Error, FullJob> {
  const { fileExporter } = useServices();
  const settings = useSettings();
  return useMutation({
    mutationFn: (job) => fileExporter.shareHtmlAsPdf(renderJobRecord(job, settings), getRecordFileName(job)),
    meta: { errorMessage: "Couldn't make the PDF – check the phone's free storage and try again" },
  });
}
