import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { LinkRow } from '@/components/ui/link-row';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/components/ui/theme';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { evaluateDraft } from '@/utils/gas-rate/evaluate-draft';
import { getInitialGasType } from '@/utils/gas-rate/gas-rate-draft';
import { AlertSetupNotices } from './alert-setup-notices';
import { DiscardTestButton } from './discard-test-button';
import { DraftNotices } from './draft-notices';
import { DurationField } from './duration-field';
import { GasFieldsCard } from './gas-fields-card';
import { GasRateFooter } from './gas-rate-footer';
import { GasRateResultCard } from './gas-rate-result-card';
import { GasTypeChoice } from './gas-type-choice';
import { MeterTypeChoices } from './meter-type-choices';
import { ReadingFields } from './reading-fields';
import { TestDialChoice } from './test-dial-choice';

export interface GasRateFormProps {
  /** The job that opened this screen. */
  jobId: string | undefined;
  onNewTest: () => void;
}

export function GasRateForm({ jobId, onNewTest }: GasRateFormProps): ReactElement {
  const draft = useGasRateDraft();
  const evaluation = evaluateDraft(draft);
  const { result, errors } = evaluation;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const lowerGroupTopRef = useRef(0);
  // A result that the form opens with, after the timer or a restart, is scrolled into view. One being typed is not.
  const shouldRevealResultRef = useRef(result !== null);
  const isGasTypeFirst = getInitialGasType(draft) === null;

  function handleLowerGroupLayout({ nativeEvent }: LayoutChangeEvent): void {
    lowerGroupTopRef.current = nativeEvent.layout.y - SPACING.medium;
    if (shouldRevealResultRef.current)
      scrollViewRef.current?.scrollTo({ y: lowerGroupTopRef.current, animated: false });
    shouldRevealResultRef.current = false;
  }

  function showFirstError(): void {
    const upperGroupError = errors.startReading ?? errors.dialVolumeFt3 ?? errors.gasType;
    setIsSubmitted(true);
    scrollViewRef.current?.scrollTo({ y: upperGroupError ? 0 : lowerGroupTopRef.current });
  }

  function startNewTest(): void {
    onNewTest();
    setIsSubmitted(false);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const VolumeFields = draft.isTestDial ? TestDialChoice : ReadingFields;
  return (
    <Screen
      title="Gas Rate"
      scrollViewRef={scrollViewRef}
      footer={<GasRateFooter {...evaluation} jobId={jobId} onRefused={showFirstError} />}
    >
      <DraftNotices draft={draft} />
      <AlertSetupNotices />
      {isGasTypeFirst && <GasTypeChoice error={errors.gasType} />}
      <MeterTypeChoices />
      <VolumeFields errors={errors} isSubmitted={isSubmitted} />
      <View style={styles.lowerGroup} onLayout={handleLowerGroupLayout}>
        <DurationField error={errors.durationSec} />
        {result && <GasRateResultCard result={result} boilerFuel={draft.boiler?.fuel} />}
        <GasFieldsCard errors={errors}>{!isGasTypeFirst && <GasTypeChoice error={errors.gasType} />}</GasFieldsCard>
      </View>
      <DiscardTestButton
        label="New test"
        shouldAsk={result !== null || draft.measurement.endReading !== ''}
        onDiscard={startNewTest}
      />
      <LinkRow
        icon="table"
        label="Gas rating tables and guide"
        onPress={() => router.push('/guides/gas-rating?from=gas-rate')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lowerGroup: { gap: SPACING.medium },
});
