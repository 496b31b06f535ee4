import { useState, type ReactElement } from 'react';
import { ChoiceGroup, type Choice } from './choice-group';
import { SelectButton } from './select-button';
import { Sheet } from './sheet';

interface SelectFieldProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a list that is too long for the screen. */
export function SelectField<Value>({ label, choices, value, onChange }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === value)?.label ?? 'Choose';

  function handleChange(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <SelectButton label={label} valueText={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <ChoiceGroup
            label={label}
            isLabelHidden
            columnCount={1}
            choices={choices}
            value={value}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
}
