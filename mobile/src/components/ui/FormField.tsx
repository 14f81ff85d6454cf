import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Chip, ChipGroup } from './Chip';
import { Field, type FieldProps } from './Field';
import { SwitchRow } from './Row';
import type { Option } from './SegmentedControl';
import { DateField, TextField, type TextFieldProps } from './TextField';

interface FormBinding<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}

/** A TextField, or with `isDate` a DateField, bound to a text value of a react-hook-form form. */
export function FormTextField<Input extends FieldValues, Output>(
  props: FormBinding<Input, Output, string> & TextFieldProps & { isDate?: boolean },
) {
  const { control, name, isDate, ...fieldProps } = props;
  const InputField = isDate ? DateField : TextField;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <InputField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

/** A choice of one chip, bound to a value of a react-hook-form form. */
export function FormChoiceField<Input extends FieldValues, Output>(
  props: FormBinding<Input, Output, string | null> & FieldProps & { options: Option<string>[] },
) {
  const { control, name, options, ...fieldProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field error={fieldState.error?.message} {...fieldProps}>
          <ChipGroup>
            {options.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                isSelected={value === field.value}
                onPress={() => field.onChange(value)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    />
  );
}

/** A SwitchRow bound to a boolean value of a react-hook-form form. */
export function FormSwitchRow<Input extends FieldValues, Output>(
  props: FormBinding<Input, Output, boolean> & { title: string; subtitle?: string },
) {
  const { control, name, ...rowProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />}
    />
  );
}
