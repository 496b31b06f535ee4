import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoilerSummary } from '@/components/boilers/boiler-summary';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Notice } from '@/components/ui/notice';
import { StatusBadge } from '@/components/ui/status-badge';
import type { BoilerMatch } from '@/utils/catalogue/match-boiler';

export function MatchPreview({ match }: { match: BoilerMatch }): ReactElement {
  if (match.kind === 'NONE') {
    return <Notice message="Not in the catalogue" detail="You can still gas rate this boiler and save it to a job." />;
  }

  const bestModel = match.kind === 'EXACT' ? match.boilerModel : match.candidates[0]?.boilerModel;
  return (
    <Card style={layoutStyles.column}>
      <View style={layoutStyles.row}>
        {match.kind === 'EXACT' ? (
          <StatusBadge tone="success" icon="check-bold" label="Catalogue match" />
        ) : (
          <StatusBadge icon="help-circle-outline" label="Closest match – not certain" />
        )}
      </View>
      {bestModel && <BoilerSummary boilerModel={bestModel} />}
    </Card>
  );
}
