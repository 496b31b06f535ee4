import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { SPACING, useAppTheme } from '@/components/ui/theme';
import { parsePageNumber } from '@/utils/documents/parse-page-number';

interface GoToPageFormProps {
  pageCount: number;
  onSubmit: (page: number) => void;
  onClose: () => void;
}

/** Lies over the top of the PDF, clear of the keyboard. Resizing the PDF view instead would lose its page on iOS. */
export function GoToPageForm({ pageCount, onSubmit, onClose }: GoToPageFormProps): ReactElement {
  const { palette } = useAppTheme();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const page = parsePageNumber(text, pageCount);
  // Back closes the form, not the manual.
  usePreventRemove(true, onClose);

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (page === null) return;
    onSubmit(page);
    onClose();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: palette.scrim }]}>
      <Card>
        <TextField
          label="Page number"
          placeholder={`1–${pageCount}`}
          inputMode="numeric"
          autoFocus
          submitBehavior="submit"
          value={text}
          error={hasSubmitted && page === null ? `Enter a page from 1 to ${pageCount}` : undefined}
          accessory={
            <>
              <Button variant="primary" label="Go" isRepeatable onPress={handleSubmit} />
              <IconButton icon="close" label="Cancel" onPress={onClose} />
            </>
          }
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: SPACING.medium },
});
