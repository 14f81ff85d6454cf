import { SIGN_IN_CODE_LENGTH } from '@tickover/contracts/auth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { HStack, Text } from '../../../components/ui';
import { radii } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

interface CodeInputProps {
  code: string;
  onChangeCode: (code: string) => void;
  hasError: boolean;
}

/** One transparent TextInput over the digit boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, onChangeCode, hasError }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const colors = useColors();

  function getBorderColor(index: number) {
    if (hasError) return colors.error;
    return index === code.length ? colors.primary : colors.inputBorder;
  }

  return (
    <View>
      <HStack gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              { backgroundColor: colors.input, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </HStack>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        // No maxLength: it would truncate a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChangeCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
