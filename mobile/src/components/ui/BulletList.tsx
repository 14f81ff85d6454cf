import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface BulletListProps {
  items: string[];
  icon?: IconName;
  iconColor?: ColorName;
}

export function BulletList({ items, icon = 'checkmark-circle', iconColor = 'success' }: BulletListProps) {
  return (
    <VStack gap="md">
      {items.map((item) => (
        <HStack key={item} gap="sm" align="flex-start">
          <Icon name={icon} color={iconColor} />
          <Text>{item}</Text>
        </HStack>
      ))}
    </VStack>
  );
}
