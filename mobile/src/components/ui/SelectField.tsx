import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** A field that shows the selected option and opens an OptionSheet. For lists too long for chips. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { options, value, onChange, isDisabled, ...fieldProps } = props;
  const colors = useColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;

  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}: ${selectedLabel}`}
        disabled={isDisabled}
        onPress={() => setIsSheetVisible(true)}
        style={[
          styles.box,
          { backgroundColor: colors.input, borderColor: colors.inputBorder },
          isDisabled && styles.disabled,
        ]}
      >
        <Text variant="row">{selectedLabel}</Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      <OptionSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.5 },
});
