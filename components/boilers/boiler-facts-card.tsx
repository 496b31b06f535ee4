import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import {
  formatBoilerType,
  formatFuel,
  formatHeatingOutput,
  formatProductionYears,
} from '@/utils/catalogue/describe-boiler';

export function BoilerFactsCard({ boilerModel }: { boilerModel: BoilerModel }): ReactElement {
  const { manufacturer, model, gcNumber, expectedNetKw } = boilerModel;
  return (
    <Card>
      <View>
        <AppText variant="strong" color="primary">
          {manufacturer}
        </AppText>
        <AppText variant="title" role="heading">
          {model}
        </AppText>
      </View>
      {gcNumber !== null && (
        <View accessible>
          <AppText variant="caption" color="secondaryText">
            GC number
          </AppText>
          <AppText variant="result" selectable>
            {gcNumber}
          </AppText>
        </View>
      )}
      <FactGrid
        facts={[
          { label: 'Fuel', value: formatFuel(boilerModel) },
          { label: 'Type', value: formatBoilerType(boilerModel) },
          { label: 'Heating output', value: formatHeatingOutput(boilerModel) },
          { label: 'Max net input', value: expectedNetKw === null ? null : `${expectedNetKw} kW` },
          { label: 'Years made', value: formatProductionYears(boilerModel) },
        ]}
      />
    </Card>
  );
}
