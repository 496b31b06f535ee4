import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { useSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import { createGasRateDraft, type GasRateContext, type GasRateDraft } from '@/utils/gas-rate/gas-rate-draft';
import { getResumeAction, moveMeasurement } from '@/utils/gas-rate/resume-draft';
import { GasRateTestScreen } from './gas-rate-test-screen';
import { UnsavedTestScreen } from './unsaved-test-screen';

/** Resumes or replaces the stored draft when Gas Rate opens, and asks first when it holds another boiler's readings. */
export function DraftOpener({ context }: { context: GasRateContext }): ReactElement {
  const { clock } = useServices();
  const settings = useSettings();
  const { getValues, reset } = useGasRateForm();
  const createDraft = (): GasRateDraft => createGasRateDraft(context, settings, clock.getNowMs());
  const [openingDraft] = useState(createDraft);
  const [resumeAction, setResumeAction] = useState(() => getResumeAction(getValues(), context.subject));

  useLayoutEffect(() => {
    if (resumeAction === 'REPLACE') reset(openingDraft);
  }, [openingDraft, reset, resumeAction]);

  function keepMeasurement(): void {
    reset(moveMeasurement(getValues(), openingDraft));
    setResumeAction('RESUME');
  }

  if (resumeAction === 'ASK')
    return <UnsavedTestScreen onKeep={keepMeasurement} onDiscard={() => setResumeAction('REPLACE')} />;
  return <GasRateTestScreen onNewTest={() => reset(createDraft())} />;
}
