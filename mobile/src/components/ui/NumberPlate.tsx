import { formatRegistration } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type TextInputProps } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { fixedColors, PLATE_FONT_FAMILY, radii, spacing } from '../../constants/theme';

/** Room for eight characters and the spaces typed between them. */
const REGISTRATION_MASK = Array.from({ length: 11 }, () => /[a-z\d ]/i);

function CountryBand({ isLarge }: { isLarge: boolean }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.band, isLarge && styles.largeBand]}>
      <Text allowFontScaling={false} style={[styles.country, isLarge && styles.largeCountry]}>
        {t('plate.country')}
      </Text>
    </View>
  );
}

export function NumberPlate({ registration, isLarge = false }: { registration: string; isLarge?: boolean }) {
  const { t } = useTranslation();
  const plateText = formatRegistration(registration);

  return (
    <View
      accessible
      role="img"
      aria-label={t('plate.label', { registration: plateText })}
      style={[styles.plate, isLarge && styles.largePlate]}
    >
      <CountryBand isLarge={isLarge} />
      <Text
        allowFontScaling={!isLarge}
        maxFontSizeMultiplier={1.3}
        style={[styles.registration, isLarge && styles.largeRegistration]}
      >
        {plateText}
      </Text>
    </View>
  );
}

interface PlateInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'editable' | 'onSubmitEditing' | 'onBlur' | 'placeholder'
> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A registration field drawn as a number plate. Parse its text with `registrationSchema`. */
export function PlateInput({ accessibilityLabel, onChangeText, ...inputProps }: PlateInputProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.plate, styles.largePlate]}>
      <CountryBand isLarge />
      <MaskInput
        aria-label={accessibilityLabel}
        mask={REGISTRATION_MASK}
        onChangeText={(text) => onChangeText(text.toUpperCase())}
        placeholder={t('plate.placeholder')}
        placeholderTextColor={fixedColors.platePlaceholder}
        selectionColor={fixedColors.accent}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        allowFontScaling={false}
        returnKeyType="search"
        style={[styles.registration, styles.largeRegistration, styles.input]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: fixedColors.plateText,
    backgroundColor: fixedColors.plate,
  },
  band: {
    width: 18,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    backgroundColor: fixedColors.navy,
  },
  country: { fontFamily: PLATE_FONT_FAMILY, fontSize: 9, color: fixedColors.onGradient },
  registration: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    fontFamily: PLATE_FONT_FAMILY,
    fontSize: 17,
    letterSpacing: 0.5,
    color: fixedColors.plateText,
  },
  largePlate: { borderWidth: 2, borderRadius: radii.control },
  largeBand: { width: 42, paddingBottom: spacing.md },
  largeCountry: { fontSize: 15 },
  largeRegistration: { paddingHorizontal: spacing.md, fontSize: 42, letterSpacing: 2 },
  input: { flex: 1, minWidth: 0, height: 70, paddingHorizontal: 0, textAlign: 'center' },
});
