import type { ReactElement } from 'react';
import { MAX_DECIMAL_LENGTH } from '@/utils/text/parse-decimal';
import { AppText } from './app-text';
import { TextField, type TextFieldProps } from './text-field';

/** A field for a number, kept as typed. */
export function DecimalField({ unit, ...textFieldProps }: TextFieldProps & { unit?: string }): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      // One more than the parser accepts, so that longer pasted text is refused instead of cut to a valid number.
      maxLength={MAX_DECIMAL_LENGTH + 1}
      accessory={unit !== undefined && <AppText variant="strong">{unit}</AppText>}
      {...textFieldProps}
    />
  );
}
