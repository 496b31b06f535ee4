import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFdRules } from '@/hooks/catalogue/use-catalogue';
import { useServices } from '@/hooks/use-services';
import { describeBoilerAge } from '@/utils/manufacture-date/describe-boiler-age';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';
import { findFdRule, getBoilerAge, type AgeEvidence } from '@/utils/manufacture-date/get-boiler-age';
import { getFdCodeFromSerial } from '@/utils/manufacture-date/serial-number';
import { BoilerAgeCard } from './boiler-age-card';

interface BoilerAgeResultProps {
  evidence: AgeEvidence;
  /** Receives the FD code inside a Worcester serial number, once the engineer accepts it. */
  onAcceptFdCode: (fdCode: string) => void;
}

export function BoilerAgeResult({ evidence, onAcceptFdCode }: BoilerAgeResultProps): ReactElement | null {
  const nowMs = useServices().clock.getNowMs();
  const fdRules = useFdRules().data;
  if (!fdRules) return null;

  const serialFdCode = findFdRule(evidence, fdRules) ? getFdCodeFromSerial(evidence.serial) : null;
  return (
    <>
      {serialFdCode !== null && serialFdCode !== evidence.fdCode && (
        <Button
          icon="calendar-search"
          label={`Use FD code ${serialFdCode} from the serial number`}
          onPress={() => onAcceptFdCode(serialFdCode)}
        />
      )}
      {renderAge(evidence, fdRules, nowMs)}
    </>
  );
}

function renderAge(evidence: AgeEvidence, fdRules: FdRule[], nowMs: number): ReactElement | null {
  const fdRule = findFdRule(evidence, fdRules);
  const isCodeIncomplete = fdRule && evidence.fdCode && evidence.fdCode.length < fdRule.digits;
  if (isCodeIncomplete) return <Notice message={`An FD code has ${fdRule.digits} digits`} />;

  const age = getBoilerAge(evidence, fdRules, nowMs);
  switch (age.kind) {
    case 'DECODED':
      return <BoilerAgeCard {...describeBoilerAge(age, nowMs)} />;
    case 'INVALID_CODE':
      return <Notice tone="error" message="Invalid FD code" detail="Check the three digits on the data badge." />;
    case 'UNREADABLE_SERIAL':
      return <Notice message="Can't read a date from this serial number" />;
    case 'NO_EVIDENCE':
      return null;
  }
}
