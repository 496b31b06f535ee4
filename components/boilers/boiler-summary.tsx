import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { formatFuel, formatProductionYears } from '@/utils/catalogue/describe-boiler';

/** The lines below a model's name. Natural gas and LPG versions share a name, so the fuel matters. */
export function listSummaryLines(boilerModel: BoilerModel): string[] {
  const lines = [
    [boilerModel.manufacturer, formatProductionYears(boilerModel)],
    [boilerModel.gcNumber && `GC ${boilerModel.gcNumber}`, formatFuel(boilerModel)],
  ];
  return lines.map((facts) => facts.filter(Boolean).join(' · ')).filter(Boolean);
}

export function BoilerSummary({ boilerModel }: { boilerModel: BoilerModel }): ReactElement {
  return (
    <View>
      <AppText variant="strong">{boilerModel.model}</AppText>
      {listSummaryLines(boilerModel).map((line) => (
        <AppText key={line} variant="caption" color="secondaryText">
          {line}
        </AppText>
      ))}
    </View>
  );
}
