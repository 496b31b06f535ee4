import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { SelectButton } from '@/components/ui/select-button';
import { SelectField } from '@/components/ui/select-field';
import { useBoilerModel, useFdRules } from '@/hooks/catalogue/use-catalogue';
import { formatProductionYears } from '@/utils/catalogue/describe-boiler';
import { SERIAL_DATE_RULES } from '@/utils/manufacture-date/decode-serial-date';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';
import { FD_CODE_FIELD_PROPS, SERIAL_FIELD_PROPS } from './age-field-props';
import { BoilerAgeResult } from './boiler-age-result';

export function FdDecoderScreen({ boilerModelId }: { boilerModelId: string | undefined }): ReactElement {
  const { control, setValue } = useForm({
    defaultValues: { manufacturer: WORCESTER_FD_RULE.manufacturer, fdCode: '', serial: '' },
  });
  const [manufacturer, fdCode, serial] = useWatch({ control, name: ['manufacturer', 'fdCode', 'serial'] });
  const fdRules = useFdRules().data ?? [WORCESTER_FD_RULE];
  const chosenModel = useBoilerModel(boilerModelId).data;

  const hasFdCode = fdRules.some((rule) => rule.manufacturer === manufacturer);
  const boilerModel = chosenModel?.manufacturer === manufacturer ? chosenModel : null;
  const manufacturers = new Set([...fdRules, ...SERIAL_DATE_RULES].map((rule) => rule.manufacturer)).add(
    'Another make',
  );

  return (
    <Screen title="FD Decoder">
      <SelectField
        label="Manufacturer"
        choices={Array.from(manufacturers, (name) => ({ value: name, label: name }))}
        value={manufacturer}
        onChange={(name) => setValue('manufacturer', name)}
      />
      {hasFdCode ? (
        <FormTextField
          key="fdCode"
          control={control}
          name="fdCode"
          {...FD_CODE_FIELD_PROPS}
          isLarge
          autoFocus
          hint="The three digits after “FD” on the data badge."
          onChangeText={dismissKeyboardAfterLastDigit}
        />
      ) : (
        <FormTextField
          key="serial"
          control={control}
          name="serial"
          {...SERIAL_FIELD_PROPS}
          hint="The long number on the data badge, often beside a barcode."
        />
      )}
      <BoilerAgeResult
        evidence={{ manufacturer, boilerModel, fdCode, serial: hasFdCode ? null : serial }}
        onAcceptFdCode={(code) => setValue('fdCode', code)}
      />
      {hasFdCode && (
        <SelectButton
          label="Model"
          valueText={
            boilerModel
              ? [boilerModel.model, formatProductionYears(boilerModel)].filter(Boolean).join(' · ')
              : 'Any model (optional)'
          }
          onPress={() => router.push({ pathname: '/fd-decoder/model', params: { manufacturer } })}
        />
      )}
    </Screen>
  );
}

/** On a small phone the keyboard would cover the date. */
function dismissKeyboardAfterLastDigit(fdCode: string): void {
  if (fdCode.length === FD_CODE_FIELD_PROPS.maxLength) Keyboard.dismiss();
}
