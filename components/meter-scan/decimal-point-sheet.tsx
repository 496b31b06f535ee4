import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { DECIMAL_PLACE_COUNTS, hasDecimalPoint, placeDecimalPoint } from '@/utils/gas-rate/decimal-point';

interface DecimalPointSheetProps {
  /** It has a point only where the start reading suggested one. */
  reading: string;
  onChoose: (reading: string) => void;
  onDismiss: () => void;
}

export function DecimalPointSheet({ reading, onChoose, onDismiss }: DecimalPointSheetProps): ReactElement {
  const hasSuggestion = hasDecimalPoint(reading);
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
