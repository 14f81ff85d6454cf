import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps<Value extends string> extends FieldProps {
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker: a drop-down list on Android, and a wheel in a sheet on iOS. */
export function PickerField<Value extends string>(props: PickerFieldProps<Value>) {
  const { icon, options, value, onChange, ...fieldProps } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  const isWheel = Platform.OS === 'ios';
  const borderColor = fieldProps.error ? colors.error : colors.inputBorder;
  const boxStyle = [styles.box, { backgroundColor: colors.input, borderColor }];
  const leadingIcon = <Icon name={icon} size={18} color="textMuted" />;
  const picker = (
    <Picker
      aria-label={fieldProps.label}
      accessibilityLabel={fieldProps.label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      dropdownIconColor={colors.textMuted}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [styles.dropdown, { color: colors.text }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View style={boxStyle}>
          {leadingIcon}
          {picker}
        </View>
      </Field>
    );
  }

  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}, ${selectedLabel}`}
        onPress={() => setIsSheetVisible(true)}
        style={boxStyle}
      >
        {leadingIcon}
        <Text style={styles.selectedLabel}>{selectedLabel}</Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </Touchable>
      <Sheet isVisible={isSheetVisible} title={fieldProps.label} onClose={closeSheet}>
        {picker}
        <Button label={t('actions.done')} onPress={closeSheet} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    borderWidth: 0,
    backgroundColor: 'transparent',
    fontSize: 16,
  },
  selectedLabel: { flex: 1, fontSize: 16, lineHeight: 22 },
});
