import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fact } from '@/utils/text/fact';
import { AppText } from './app-text';
import { SPACING } from './theme';

/** Two columns of facts. A fact whose value is unknown is left out. */
export function FactGrid({ facts }: { facts: Fact[] }): ReactElement | null {
  const knownFacts = facts.filter((fact) => fact.value);
  if (knownFacts.length === 0) return null;

  return (
    <View style={styles.grid}>
      {knownFacts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="strong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.medium },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: SPACING.small },
});
