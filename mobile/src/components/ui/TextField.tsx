import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';

import { MAX_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DATE_MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];
/** Text with both separators, from a paste or an edit in the middle. The mask would shift its digits. */
const SEPARATED_DATE_PATTERN = /^\d{0,2}[/.\- ]\d{0,2}[/.\- ]\d{1,4}$/;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus'> {
  icon?: IconName;
  /** A unit before the text, such as "£". */
  prefix?: string;
  /** A unit after the text, such as "miles". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.inputBorder;

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.input, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        {prefix ? (
          <Text color="textMuted" style={styles.unit}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }]}
          {...inputProps}
        />
        {suffix ? (
          <Text color="textMuted" style={styles.unit}>
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

/** A DD/MM/YYYY field that inserts the slashes. Parse its text with `dateField` or `parseUkDate`. */
export function DateField({ onChangeText, ...fieldProps }: TextFieldProps) {
  const { t } = useTranslation();

  function handleChangeText(text: string) {
    onChangeText?.(
      SEPARATED_DATE_PATTERN.test(text) ? text : formatWithMask({ text, mask: DATE_MASK }).masked,
    );
  }

  return (
    <TextField
      icon="calendar-outline"
      keyboardType="number-pad"
      placeholder={t('datePlaceholder')}
      onChangeText={handleChangeText}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.control - 2, paddingHorizontal: 0, fontSize: 16 },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
