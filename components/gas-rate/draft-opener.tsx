import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import { createGasRateDraft, type GasRateContext, type GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { moveMeasurement, resumeDraft } from '@/utils/gas-rate/resume-draft';
import { GasRateTestScreen } from './gas-rate-test-screen';
import { UnsavedTestScreen } from './unsaved-test-screen';

/** Resumes or replaces the stored draft when Gas Rate opens, and asks first about readings that may be another boiler's. */
export function DraftOpener({ context }: { context: GasRateContext }): ReactElement {
  const { clock } = useServices();
  const settings = useSettings();
  const { getValues, reset } = useGasRateForm();
  const createDraft = (): GasRateDraft => createGasRateDraft(context, settings, clock.getNowMs());
  const [openingDraft, setOpeningDraft] = useState(() => resumeDraft(getValues(), createDraft()));

  useLayoutEffect(() => {
    if (openingDraft) reset(openingDraft);
  }, [openingDraft, reset]);

  if (openingDraft) return <GasRateTestScreen jobId={context.subject.jobId} onNewTest={() => reset(createDraft())} />;
  return (
    <UnsavedTestScreen
      onKeep={() => setOpeningDraft(moveMeasurement(getValues(), createDraft()))}
      onDiscard={() => setOpeningDraft(createDraft())}
    />
  );
}
