import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { ChoiceGroup, type Choice } from '@/components/ui/choice-group';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useGasRateDraft } from '@/hooks/gas-rate/use-gas-rate-draft';
import { GUIDES } from '@/utils/guides/guides';
import { GasRateLookup } from './gas-rate-lookup';
import { GuideSectionView } from './guide-section-view';

type GuidePart = 'procedure' | 'reference';

const PART_CHOICES: Choice<GuidePart>[] = [
  { value: 'procedure', label: 'Steps' },
  { value: 'reference', label: 'Tables' },
];

interface GuideScreenProps {
  guideId: string | undefined;
  /** Opens on the look-up table for the test in Gas Rate. */
  isFromGasRate: boolean;
}

export function GuideScreen({ guideId, isFromGasRate }: GuideScreenProps): ReactElement {
  const [part, setPart] = useState<GuidePart>(isFromGasRate ? 'reference' : 'procedure');
  const draft = useGasRateDraft();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const guide = GUIDES.find(({ id }) => id === guideId);
  if (!guide) return <NotFoundScreen title="Guide not found" detail="Open any boiler to see the guides." />;

  function showPart(newPart: GuidePart): void {
    setPart(newPart);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={guide.title}
      scrollViewRef={scrollViewRef}
      footer={
        <ChoiceGroup label="Part of the guide" isLabelHidden choices={PART_CHOICES} value={part} onChange={showPart} />
      }
    >
      <Notice message="General guidance" detail="The manufacturer's instructions come first." />
      {guide.id === 'gas-rating' && part === 'reference' && <GasRateLookup draft={isFromGasRate ? draft : null} />}
      {guide[part].map((section) => (
        <GuideSectionView key={section.title} section={section} />
      ))}
    </Screen>
  );
}
