import type { TextFieldProps } from '@/components/ui/text-field';
import { MAX_BADGE_FIELD_LENGTH } from '@/utils/scan/badge-form';

export const FD_CODE_FIELD_PROPS = { label: 'FD code', inputMode: 'numeric', maxLength: 3 } satisfies TextFieldProps;

export const SERIAL_FIELD_PROPS = {
  label: 'Serial number',
  autoCapitalize: 'characters',
  maxLength: MAX_BADGE_FIELD_LENGTH,
  // A serial number has up to 28 characters, and the engineer must see them all to check it.
  isWrapping: true,
} satisfies TextFieldProps;
