import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';
import { SPACING } from './theme';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

/** The search box above a CardList. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />;
  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="none"
        returnKeyType="search"
        accessory={props.value !== '' && clearButton}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
