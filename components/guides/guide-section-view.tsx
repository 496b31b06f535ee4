import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Section } from '@/components/ui/section';
import { bindUnits } from '@/utils/guides/bind-units';
import type { GuideSection } from '@/utils/guides/guide';
import { GuideStepCard } from './guide-step-card';
import { GuideTableView } from './guide-table-view';

export function GuideSectionView({ section }: { section: GuideSection }): ReactElement {
  const { title, text, steps, tables, caveat } = section;
  return (
    <Section title={title}>
      {text !== undefined && <AppText>{bindUnits(text)}</AppText>}
      {steps?.map((step, index) => (
        <GuideStepCard key={step.title} step={step} stepNumber={index + 1} />
      ))}
      {tables?.map((table) => (
        <GuideTableView key={table.columns.join()} table={table} />
      ))}
      {caveat !== undefined && (
        <View style={[layoutStyles.row, styles.caveat]}>
          <Icon name="information-outline" color="primary" size={22} />
          <AppText variant="label" style={layoutStyles.fill}>
            {bindUnits(caveat)}
          </AppText>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  caveat: { alignItems: 'flex-start' },
});
