import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { LinkCard } from '@/components/ui/link-card';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { BoilerSummary, listSummaryLines } from './boiler-summary';

interface BoilerRowProps {
  boilerModel: BoilerModel;
  /** Why the row is listed. */
  note?: string;
  onSelect: (boilerModel: BoilerModel) => void;
}

export function BoilerRow({ boilerModel, note, onSelect }: BoilerRowProps): ReactElement {
  const label = [boilerModel.model, ...listSummaryLines(boilerModel), note].filter(Boolean).join(', ');
  return (
    <LinkCard label={label} onPress={() => onSelect(boilerModel)}>
      <BoilerSummary boilerModel={boilerModel} />
      {note !== undefined && (
        <AppText variant="label" color="primary">
          {note}
        </AppText>
      )}
    </LinkCard>
  );
}
