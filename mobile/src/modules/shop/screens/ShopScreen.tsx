import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BulletList,
  Card,
  CardHeader,
  Header,
  HeroCard,
  Pill,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  VStack,
} from '../../../components/ui';
import { ReaderDrawing } from '../components/ReaderDrawing';

export function ShopScreen() {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <HeroCard>
          <ReaderDrawing />
          <VStack gap="sm" align="center">
            <Pill tone="warning" label={t('comingSoon')} />
            <Text role="heading" variant="title" color="onGradient" align="center">
              {t('heading')}
            </Text>
            <Text color="onGradientSecondary" align="center">
              {t('message')}
            </Text>
          </VStack>
        </HeroCard>
        <Card>
          <CardHeader icon="bluetooth" title={t('compatible.title')} />
          <BulletList items={[t('compatible.bluetooth'), t('compatible.chip'), t('compatible.socket')]} />
        </Card>
        <Card>
          <CardHeader icon="ban-outline" title={t('incompatible.title')} />
          <BulletList
            icon="close-circle"
            iconColor="error"
            items={[t('incompatible.wifi'), t('incompatible.classic'), t('incompatible.locked')]}
          />
        </Card>
        <RowGroup>
          <Row
            icon="pulse-outline"
            title={t('plans')}
            subtitle={t('plansHint')}
            onPress={() => navigation.navigate('Subscription')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
