import { StyleSheet, TextInput } from 'react-native';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { HStack } from './Stack';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  clearLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, clearLabel, value, onChangeText, maxLength }: SearchFieldProps) {
  const colors = useColors();
  return (
    <HStack gap="sm" style={[styles.box, { backgroundColor: colors.card, borderColor: colors.inputBorder }]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" accessibilityLabel={clearLabel} onPress={() => onChangeText('')} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingHorizontal: 0, fontSize: 16 },
});
