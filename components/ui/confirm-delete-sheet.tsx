import type { ReactElement } from 'react';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmDeleteSheetProps extends SheetProps {
  /** Names what will go. */
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmDeleteSheet(props: ConfirmDeleteSheetProps): ReactElement {
  const { confirmLabel, isBusy, onConfirm, children, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        variant="confirmDestructive"
        icon="delete-outline"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
