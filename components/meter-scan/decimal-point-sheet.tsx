import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { DECIMAL_PLACE_COUNTS, placeDecimalPoint } from '@/utils/gas-rate/decimal-point';

interface DecimalPointSheetProps {
  reading: string;
  /** Whether the point in `reading` was placed by the start reading. */
  hasSuggestion: boolean;
  onChoose: (reading: string) => void;
  onDismiss: () => void;
}

export function DecimalPointSheet({
  reading,
  hasSuggestion,
  onChoose,
  onDismiss,
}: DecimalPointSheetProps): ReactElement {
  const advice = hasSuggestion ? `${reading} fits the start reading.` : 'The red or boxed digits come after it.';

  return (
    <Sheet title="Where is the decimal point?" message={`It wasn't seen in the photo. ${advice}`} onDismiss={onDismiss}>
      {DECIMAL_PLACE_COUNTS.map((decimalPlaceCount) => {
        const placedReading = placeDecimalPoint(reading, decimalPlaceCount);
        return (
          <Button
            key={decimalPlaceCount}
            variant={hasSuggestion && placedReading === reading ? 'primary' : 'secondary'}
            label={decimalPlaceCount === 0 ? `${placedReading} – no point` : placedReading}
            onPress={() => onChoose(placedReading)}
          />
        );
      })}
    </Sheet>
  );
}
