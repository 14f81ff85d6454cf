import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

/** The app's mark and name, for use on a gradient. */
export function Logo() {
  const { t } = useTranslation();
  return (
    <HStack gap="sm">
      <Icon name="speedometer" size={24} color="onGradientAccent" />
      <Text variant="title" color="onGradient" allowFontScaling={false}>
        {t('appName')}
      </Text>
    </HStack>
  );
}
