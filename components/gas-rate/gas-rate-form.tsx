import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { LinkRow } from '@/components/ui/link-row';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/components/ui/theme';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { AlertSetupNotices } from './alert-setup-notices';
import { DraftNotices } from './draft-notices';
import { GasFieldsCard } from './gas-fields-card';
import { GasRateResultCard } from './gas-rate-result-card';
import { MeterTypeChoices } from './meter-type-choices';
import { NewTestButton } from './new-test-button';
import { ReadingFields } from './reading-fields';
import { ResultActions } from './result-actions';
import { StartTimingButton } from './start-timing-button';
import { TestDialFields } from './test-dial-fields';

export function GasRateForm({ onNewTest }: { onNewTest: () => void }): ReactElement {
  const draft = useGasRateDraft();
  const { result, errors } = evaluateDraft(draft);
  const [isStartRefused, setIsStartRefused] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  // A result that the form opens with, after the timer or a restart, is scrolled into view. One being typed is not.
  const shouldRevealResultRef = useRef(result !== null);

  function revealResult({ nativeEvent }: LayoutChangeEvent): void {
    if (shouldRevealResultRef.current)
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.medium, animated: false });
    shouldRevealResultRef.current = false;
  }

  function showFirstFields(hasErrors: boolean): void {
    setIsStartRefused(hasErrors);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function startNewTest(): void {
    onNewTest();
    showFirstFields(false);
  }

  const MeasurementFields = draft.isTestDial ? TestDialFields : ReadingFields;
  return (
    <Screen
      title="Gas Rate"
      scrollViewRef={scrollViewRef}
      footer={
        result ? <ResultActions result={result} /> : <StartTimingButton onRefused={() => showFirstFields(true)} />
      }
    >
      <DraftNotices draft={draft} />
      <MeterTypeChoices />
      <MeasurementFields errors={errors} isStartRefused={isStartRefused} />
      {result && (
        <View onLayout={revealResult}>
          <GasRateResultCard result={result} />
        </View>
      )}
      <GasFieldsCard errors={errors} />
      <AlertSetupNotices />
      <NewTestButton hasResult={result !== null} onConfirm={startNewTest} />
      <LinkRow icon="table" label="Gas rating guide and tables" href="/guides/gas-rating" />
    </Screen>
  );
}
