import { useNavigation } from '@react-navigation/native';
import { CHECK_NAMES, findOwnedPassport, type CheckPurchase } from '@tickover/contracts/checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HeroCard, HStack, Icon, Text } from '../../../components/ui';
import { fixedColors, radii, spacing } from '../../../constants/theme';
import { OneOffPrice } from './OneOffPrice';

function getBadgeKey(passport: CheckPurchase | undefined) {
  if (!passport) return 'none';
  return passport.state === 'fulfilled' || passport.state === 'failed' ? passport.state : 'paid';
}

export function PassportCard({ vehicleId, purchases }: { vehicleId: string; purchases: CheckPurchase[] }) {
  const { t } = useTranslation('checks', { keyPrefix: 'passport' });
  const navigation = useNavigation();
  const passport = findOwnedPassport(purchases);

  return (
    <HeroCard>
      <HStack gap="sm" justify="space-between" canWrap>
        <HStack gap="sm">
          <Icon name="ribbon" size={22} color="plate" />
          <Text role="heading" variant="cardTitle" color="onGradient">
            {CHECK_NAMES.passport}
          </Text>
        </HStack>
        <View style={styles.badge}>
          <Text variant="captionStrong" color="plateText">
            {t(`badges.${getBadgeKey(passport)}`)}
          </Text>
        </View>
      </HStack>
      <Text color="onGradientSecondary">{t('pitch')}</Text>
      {passport ? (
        <Button
          variant="inverse"
          size="small"
          label={t('open')}
          onPress={() => navigation.navigate('Passport', { vehicleId })}
        />
      ) : (
        <HStack gap="sm" canWrap>
          <View style={styles.price}>
            <OneOffPrice code="passport" />
          </View>
          <View style={styles.action}>
            <Button
              variant="inverse"
              size="small"
              label={t('get')}
              onPress={() => navigation.navigate('PassportOffer', { vehicleId })}
            />
          </View>
        </HStack>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 3 },
  // Fills the line when it wraps on a narrow screen.
  action: { flexGrow: 1 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.plate,
  },
});
