import { FlatList, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { RowDivider } from './Row';
import type { Option } from './SegmentedControl';
import { SheetFrame, useSheetPadding, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Fills the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 20;

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet that selects one option and closes. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { options, value, onChange, ...sheetProps } = props;
  const sheetPadding = useSheetPadding();

  function selectOption(option: Option<Value>) {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <SheetFrame {...sheetProps}>
      {/* Unlike VirtualList, FlatList takes the height of a short list. */}
      <FlatList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <Text variant="row">{option.label}</Text>
            {option.value === value && <Icon name="checkmark-circle" size={22} />}
          </Touchable>
        )}
        ItemSeparatorComponent={RowDivider}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={sheetPadding}
      />
    </SheetFrame>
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
