import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BulletList } from './BulletList';
import { Button } from './Button';
import { Card } from './Card';
import { IntroductionCard } from './HeroCard';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface LockedStateProps {
  icon: IconName;
  title: string;
  /** The plan that unlocks the feature, and its price: "With Plus, £4.99 a month". */
  priceText: string;
  benefits: string[];
  onUpgrade: () => void;
  /** What the user should know before paying, drawn above the button. */
  children?: ReactNode;
}

export function LockedState({ icon, title, priceText, benefits, onUpgrade, children }: LockedStateProps) {
  const { t } = useTranslation();
  return (
    <VStack gap="md">
      <IntroductionCard icon={icon} title={title}>
        <HStack gap="sm">
          <Icon name="lock-closed" size={16} color="plate" />
          <Text variant="row" color="onGradientSecondary">
            {priceText}
          </Text>
        </HStack>
      </IntroductionCard>
      <Card>
        <BulletList items={benefits} />
      </Card>
      {children}
      <Button label={t('states.seePlans')} onPress={onUpgrade} />
    </VStack>
  );
}
