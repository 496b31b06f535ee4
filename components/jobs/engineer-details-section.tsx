import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Section } from '@/components/ui/section';
import type { TextFieldProps } from '@/components/ui/text-field';
import { useSettings, useUpdateSettings } from '@/hooks/settings/use-settings';
import { getEngineerDetails, type EngineerDetails } from '@/utils/jobs/engineer-details';

const FIELDS: ({ name: keyof EngineerDetails } & TextFieldProps)[] = [
  { name: 'engineerName', label: 'Your name', autoCapitalize: 'words', autoComplete: 'name', maxLength: 80 },
  { name: 'businessName', label: 'Business name', autoCapitalize: 'words', maxLength: 80 },
  { name: 'gasSafeNumber', label: 'Gas Safe registration number', inputMode: 'numeric', maxLength: 20 },
];

export function EngineerDetailsSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  // `values` also follows a restore and "Delete all data".
  const { control } = useForm({ values: getEngineerDetails(useSettings()) });

  return (
    <Section title="Your details">
      <Card>
        <AppText color="secondaryText">These go at the top of your job records.</AppText>
        {FIELDS.map((field) => (
          <FormTextField
            key={field.name}
            control={control}
            {...field}
            onChangeText={(text) => updateSettings({ [field.name]: text })}
          />
        ))}
      </Card>
    </Section>
  );
}
