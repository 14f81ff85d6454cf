import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { SwitchRow } from './Row';

interface FormSwitchRowProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, boolean>;
  title: string;
  subtitle?: string;
}

/** A SwitchRow bound to a boolean value of a react-hook-form form. */
export function FormSwitchRow<Input extends FieldValues, Output>(props: FormSwitchRowProps<Input, Output>) {
  const { control, name, ...rowProps } = props;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />}
    />
  );
}
