import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout-styles';
import { SPACING, useAppTheme } from '@/components/ui/theme';
import { bindUnits } from '@/utils/guides/bind-units';
import type { GuideStep } from '@/utils/guides/guide';

export function GuideStepCard({ step, stepNumber }: { step: GuideStep; stepNumber: number }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Card accessible style={layoutStyles.column}>
      <View style={layoutStyles.row}>
        <View style={[styles.number, { backgroundColor: palette.primary }]}>
          <AppText variant="strong" color="onPrimary" isCentered>
            {stepNumber}
          </AppText>
        </View>
        <AppText variant="strong" style={layoutStyles.fill}>
          {step.title}
        </AppText>
      </View>
      <AppText>{bindUnits(step.text)}</AppText>
      {step.readings !== undefined && (
        <AppText variant="label" color="primary">
          Record: {step.readings}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: SPACING.extraLarge, padding: SPACING.small / 2, borderRadius: SPACING.small },
});
