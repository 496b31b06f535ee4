import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import { Notice } from '@/components/ui/notice';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { formatKw, listGasRateFacts, listGasRateFlags } from '@/utils/gas-rate/describe-gas-rate';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';

interface GasRateResultCardProps {
  result: GasRateResult;
  /** Flags a test of another gas. */
  boilerFuel: GasType | null | undefined;
  /** Shown at the foot of the card. */
  children?: ReactNode;
}

export function GasRateResultCard({ result, boilerFuel, children }: GasRateResultCardProps): ReactElement {
  return (
    <Card>
      <View accessible>
        <AppText variant="label" color="secondaryText">
          Net heat input
        </AppText>
        <AppText variant="result">{formatKw(result.netKw)}</AppText>
      </View>
      {listGasRateFlags(result, boilerFuel).map((flag) => (
        <Notice key={flag.message} {...flag} />
      ))}
      <FactGrid facts={listGasRateFacts(result)} />
      {children}
    </Card>
  );
}
