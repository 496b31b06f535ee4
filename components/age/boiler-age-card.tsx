import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { BoilerAgeDescription } from '@/utils/manufacture-date/describe-boiler-age';

export function BoilerAgeCard({ dates, note, warning }: BoilerAgeDescription): ReactElement {
  useAnnouncement(dates.map(({ madeIn, age }) => `Made ${madeIn}, age ${age}`).join(', or '));

  return (
    <Card>
      {dates.map(({ madeIn, age }, index) => (
        <View key={madeIn} accessible>
          <AppText variant="caption" color="secondaryText">
            {index === 0 ? 'Made' : 'Or made'}
          </AppText>
          <AppText variant="title">{madeIn}</AppText>
          <AppText variant="heading" color="primary">
            {age}
          </AppText>
        </View>
      ))}
      {note !== null && <AppText color="secondaryText">{note}</AppText>}
      {warning !== null && <Notice tone="warning" message={warning} />}
    </Card>
  );
}
