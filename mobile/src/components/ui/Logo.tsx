import { useTranslation } from 'react-i18next';
import { G, Path, Svg } from 'react-native-svg';

import { fixedColors } from '../../constants/theme';
import { HStack } from './Stack';
import { Text } from './Text';

/** The mark of the app icon and the app's name, for use on a gradient. */
export function Logo() {
  const { t } = useTranslation();
  return (
    <HStack gap="sm">
      <Svg width={28} height={28} viewBox="-400 -430 800 800">
        <G fill="none" strokeWidth={84} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M-240.4 240.4A340 340 0 0 1 170-294.4" stroke={fixedColors.onGradient} />
          <Path d="M323.4-105.1A340 340 0 0 1 240.4 240.4" stroke={fixedColors.onGradientAccent} />
          <Path d="M-122 14-18 122 262-216" stroke={fixedColors.plate} />
        </G>
      </Svg>
      <Text variant="title" color="onGradient" allowFontScaling={false}>
        {t('appName')}
      </Text>
    </HStack>
  );
}
