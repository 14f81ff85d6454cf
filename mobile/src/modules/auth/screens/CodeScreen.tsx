import type { StaticScreenProps } from '@react-navigation/native';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@tickover/contracts/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Header,
  IconTile,
  Notice,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { hasErrorCode } from '../../../services/http/ApiError';
import { CodeInput } from '../components/CodeInput';
import { useCountdown } from '../hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '../hooks/useSignIn';
import { getSignInErrorMessage } from '../services/getSignInErrorMessage';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const { t } = useTranslation('auth', { keyPrefix: 'code' });
  const { showSuccess } = useFeedback();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: unknown) {
    if (hasErrorCode(error, 'invalid_code')) setCode('');
    setErrorMessage(getSignInErrorMessage(error));
  }

  function submitCode(enteredCode: string) {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) setErrorMessage(t('incomplete'));
    else verifyCode.mutate({ email, code: enteredCode }, { onError: handleError });
  }

  function handleChangeCode(enteredCode: string) {
    if (enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(null);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) submitCode(enteredCode);
  }

  function handleCodeResent() {
    setCode('');
    setErrorMessage(null);
    restartCountdown();
    showSuccess(t('resent'));
  }

  return (
    <Screen>
      <Header title={t('headerTitle')} />
      <ScrollContent>
        <Card style={styles.card}>
          <VStack gap="sm" align="center">
            <IconTile name="mail-unread-outline" size={64} isRound />
            <Text role="heading" variant="title" align="center">
              {t('title')}
            </Text>
            <VStack>
              <Text color="textSecondary" align="center">
                {t('message')}
              </Text>
              <Text variant="label" align="center">
                {email}
              </Text>
              <Text color="textSecondary" align="center">
                {t('lifetime', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
              </Text>
            </VStack>
          </VStack>
          <CodeInput code={code} onChangeCode={handleChangeCode} hasError={errorMessage !== null} />
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <Button label={t('submit')} isLoading={verifyCode.isPending} onPress={() => submitCode(code)} />
          {remainingSeconds > 0 ? (
            <Text color="textMuted" align="center">
              {t('resendCountdown', { seconds: remainingSeconds })}
            </Text>
          ) : (
            <Button
              variant="text"
              size="small"
              label={t('resend')}
              isLoading={requestCode.isPending}
              onPress={() => requestCode.mutate(email, { onSuccess: handleCodeResent, onError: handleError })}
            />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl, borderRadius: radii.sheet },
});
