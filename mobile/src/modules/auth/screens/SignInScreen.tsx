import { useNavigation } from '@react-navigation/native';
import { codeRequestSchema } from '@tickover/contracts/auth';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  Card,
  FormTextField,
  HStack,
  Icon,
  Logo,
  Notice,
  Screen,
  ScrollContent,
  Text,
  VehicleDrawing,
  VStack,
} from '../../../components/ui';
import { fixedColors, gradients, radii, spacing } from '../../../constants/theme';
import { useZodForm } from '../../../hooks/useZodForm';
import { useLocalAccountStore } from '../../../store/sessionStore';
import { useRequestCode } from '../hooks/useSignIn';
import { getSignInErrorMessage } from '../services/getSignInErrorMessage';

const BENEFITS = [
  { icon: 'notifications-outline', key: 'benefitReminders' },
  { icon: 'shield-checkmark-outline', key: 'benefitChecks' },
  { icon: 'warning-outline', key: 'benefitHelp' },
] as const;

function SignInHero() {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  return (
    <LinearGradient colors={gradients.hero.colors}>
      <VStack gap="lg" style={styles.hero}>
        <Logo />
        <Text variant="display" color="onGradient" maxFontSizeMultiplier={1.3}>
          {t('headline')}
          {'\n'}
          <Text variant="display" color="onGradientAccent" maxFontSizeMultiplier={1.3}>
            {t('headlineAccent')}
          </Text>
        </Text>
        <VStack align="center">
          <VehicleDrawing vehicle={{ bodyStyle: 'hatchback', colour: 'white' }} width={300} />
        </VStack>
      </VStack>
    </LinearGradient>
  );
}

export function SignInScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const previousUser = useLocalAccountStore((state) => state.user);
  const form = useZodForm(codeRequestSchema, { email: previousUser?.email ?? '' });
  const requestCode = useRequestCode();

  const submitForm = form.handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) });
  });

  return (
    <Screen>
      {/* The hero scrolls away when the keyboard opens, and the status bar needs a dark background. */}
      <View style={{ height: insets.top, backgroundColor: fixedColors.darkNavy }} />
      <ScrollContent hero={<SignInHero />}>
        <Card style={styles.card}>
          <VStack gap="xs">
            <Text role="heading" variant="title">
              {t('title')}
            </Text>
            <Text color="textSecondary">{previousUser ? t('sessionEnded') : t('message')}</Text>
          </VStack>
          <FormTextField
            control={form.control}
            name="email"
            label={t('emailLabel')}
            placeholder={t('emailPlaceholder')}
            icon="mail-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => void submitForm()}
          />
          {requestCode.isError && <Notice tone="error" message={getSignInErrorMessage(requestCode.error)} />}
          <Button label={t('submit')} isLoading={requestCode.isPending} onPress={() => void submitForm()} />
        </Card>
        <VStack gap="md" style={styles.benefits}>
          {BENEFITS.map(({ icon, key }) => (
            <HStack key={key} gap="md">
              <Icon name={icon} size={18} />
              <Text color="textSecondary">{t(key)}</Text>
            </HStack>
          ))}
        </VStack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.xl, paddingBottom: 56 },
  card: { gap: spacing.lg, marginTop: -40, padding: spacing.xl, borderRadius: radii.sheet },
  benefits: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
