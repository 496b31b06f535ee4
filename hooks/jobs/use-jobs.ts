import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDebouncedText } from '@/hooks/use-debounced-text';
import { useServices } from '@/hooks/use-services';
import type { FullJob, Job, JobStatus } from '@/utils/jobs/job';
import { replayJournal } from '@/utils/jobs/job-journal-repository';
import { countJobs, JOB_PAGE_SIZE, listJobs, listJobsBySerial, listOpenJobs } from '@/utils/jobs/job-list-repository';
import { findFullJob } from '@/utils/jobs/job-repository';

const JOBS_KEY = 'jobs';

/** The returned function refetches every job query that is on a screen. */
export function useInvalidateJobs(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries({ queryKey: [JOBS_KEY] }), [queryClient]);
}

/** Null without an id, or when there is no such job. */
export function useJob(jobId: string | undefined): UseQueryResult<FullJob | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [JOBS_KEY, 'detail', jobId],
    queryFn: () => (jobId === undefined ? null : findFullJob(database, jobId)),
    // The form must never start from a cached copy that lacks the last visit's edits.
    gcTime: 0,
  });
}

/** Stores the edits that the launch failed to replay. It must succeed before the job's form replaces their journal. */
export function useJournalReplay(jobId: string | undefined): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['journalReplay', jobId],
    queryFn: async () => {
      if (jobId !== undefined) await replayJournal(services, jobId);
      return null;
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useJobList(status: JobStatus | null, typedQuery: string): UseInfiniteQueryResult<Job[]> {
  const { database } = useServices();
  const query = useDebouncedText(typedQuery);
  return useInfiniteQuery({
    queryKey: [JOBS_KEY, 'list', status, query],
    queryFn: ({ pageParam: offset }) => listJobs(database, { status, query }, offset),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < JOB_PAGE_SIZE ? null : offset + JOB_PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function useOpenJobs(): UseQueryResult<Job[]> {
  const { database } = useServices();
  return useQuery({ queryKey: [JOBS_KEY, 'open'], queryFn: () => listOpenJobs(database) });
}

export function useJobsBySerial(serial: string | null): UseQueryResult<Job[]> {
  const { database } = useServices();
  return useQuery({ queryKey: [JOBS_KEY, 'serial', serial], queryFn: () => listJobsBySerial(database, serial ?? '') });
}

/** Counts the jobs changed after the ISO time `changedAfter`, or all jobs when it is null. */
export function useJobCount(changedAfter: string | null): UseQueryResult<number> {
  const { database } = useServices();
  return useQuery({ queryKey: [JOBS_KEY, 'count', changedAfter], queryFn: () => countJobs(database, changedAfter) });
}
