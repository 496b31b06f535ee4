import type { ReactElement } from 'react';
import { SelectField } from '@/components/ui/select-field';
import { useManufacturers } from '@/hooks/catalogue/use-catalogue';

interface ManufacturerFilterProps {
  /** Null for all makes. */
  value: string | null;
  onChange: (manufacturer: string | null) => void;
}

export function ManufacturerFilter({ value, onChange }: ManufacturerFilterProps): ReactElement {
  const manufacturers = useManufacturers().data ?? [];
  const choices = [{ value: null, label: 'All makes' }, ...manufacturers.map((name) => ({ value: name, label: name }))];
  return <SelectField label="Manufacturer" choices={choices} value={value} onChange={onChange} />;
}
