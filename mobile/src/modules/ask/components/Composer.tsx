import { MAX_QUESTION_LENGTH, questionSchema } from '@tickover/contracts/ask';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Chip,
  ChipStrip,
  HStack,
  Icon,
  OfflineNotice,
  Text,
  Touchable,
  VStack,
} from '../../../components/ui';
import { MAX_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { setDraft, useAskStore } from '../askStore';

const CONTROL_HEIGHT = 48;
/** About four lines, after which the text scrolls. */
const MAX_INPUT_HEIGHT = 108;

interface ComposerProps {
  vehicleId: string;
  suggestions: string[];
  canAsk: boolean;
  onAsk: (text: string) => void;
}

export function Composer({ vehicleId, suggestions, canAsk, onAsk }: ComposerProps) {
  const { t } = useTranslation('ask', { keyPrefix: 'composer' });
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const draft = useAskStore((state) => state.drafts[vehicleId] ?? '');
  const question = draft.trim();
  const canSend = canAsk && questionSchema.safeParse(question).success;

  function sendDraft() {
    if (!canSend) return;
    Keyboard.dismiss();
    setDraft(vehicleId, '');
    onAsk(question);
  }

  const barStyle = {
    paddingBottom: insets.bottom + spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.divider,
  };
  const inputStyle = isOnline
    ? { color: colors.text, backgroundColor: colors.input, borderColor: colors.inputBorder }
    : { color: colors.textMuted, backgroundColor: colors.neutralFill, borderColor: colors.divider };

  return (
    <VStack gap="sm" style={[styles.bar, barStyle]}>
      <OfflineNotice message={t('offline')} />
      {isOnline && draft === '' && suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAsk(suggestion)} />
          ))}
        </ChipStrip>
      )}
      {question.length > MAX_QUESTION_LENGTH && (
        <Text role="alert" variant="captionStrong" color="error">
          {t('tooLong', { length: question.length, maxLength: MAX_QUESTION_LENGTH })}
        </Text>
      )}
      <HStack gap="sm" align="flex-end">
        <TextInput
          aria-label={t('label')}
          aria-disabled={!isOnline}
          editable={isOnline}
          placeholder={t('placeholder')}
          placeholderTextColor={colors.textMuted}
          value={draft}
          onChangeText={(text) => setDraft(vehicleId, text)}
          onSubmitEditing={sendDraft}
          multiline
          submitBehavior="submit"
          returnKeyType="send"
          enablesReturnKeyAutomatically
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputStyle]}
        />
        <Touchable
          role="button"
          aria-label={t('send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, { backgroundColor: canSend ? colors.accent : colors.neutralFill }]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? 'onGradient' : 'textMuted'} />
        </Touchable>
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: radii.sheet,
    fontSize: 16,
  },
  send: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
