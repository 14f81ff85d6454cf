import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { DividedList } from './Row';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet that selects one option and closes. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { options, value, onChange, ...sheetProps } = props;

  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <Text variant="row">{option.label}</Text>
            {option.value === value && <Icon name="checkmark-circle" size={22} />}
          </Touchable>
        ))}
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.control,
  },
});
