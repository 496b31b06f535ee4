import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BoilerSummary } from '@/components/boilers/boiler-summary';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Notice } from '@/components/ui/notice';
import { StatusBadge } from '@/components/ui/status-badge';
import type { ReviewedScan } from '@/hooks/scan/use-scan-review';

export function MatchPreview({ match, boilerModel }: Omit<ReviewedScan, 'scanRecord'>): ReactElement {
  const bestModel = boilerModel ?? (match.kind === 'CANDIDATES' ? match.candidates[0]?.boilerModel : null);
  if (!bestModel) {
    return <Notice message="Not in the catalogue" detail="You can still gas rate this boiler and save it to a job." />;
  }

  return (
    <Card style={layoutStyles.column}>
      <View style={layoutStyles.row}>
        {match.kind === 'EXACT' ? (
          <StatusBadge tone="success" icon="check-bold" label="Catalogue match" />
        ) : (
          <StatusBadge icon="help-circle-outline" label={boilerModel ? 'Your choice' : 'Closest match – not certain'} />
        )}
      </View>
      <BoilerSummary boilerModel={bestModel} />
    </Card>
  );
}
