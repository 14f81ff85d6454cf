import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Sheet, Text, Touchable } from '../../../components/ui';
import { sizes, spacing, type ColorName } from '../../../constants/theme';
import { useSearchLocation } from '../hooks/useSearchLocation';
import { SearchLocationForm } from './SearchLocationForm';

/** Names the saved search location and opens a sheet that changes it. The default colour suits a header. */
export function SearchLocationButton({ color = 'onGradient' }: { color?: ColorName }) {
  const { t } = useTranslation('postcodes', { keyPrefix: 'location' });
  const { location, isOutdated } = useSearchLocation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function getLocationName(): string {
    if (!location) return t('none');
    if (location.postcode) return `${location.postcode.town}, ${location.postcode.district}`;
    return t(isOutdated ? 'outdated' : 'device');
  }

  const name = getLocationName();
  return (
    <>
      <Touchable
        role="button"
        aria-label={t('change', { name })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name={location?.postcode ? 'location' : 'navigate'} size={15} color={color} />
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Icon name="chevron-down" size={15} color={color} />
      </Touchable>
      <Sheet isVisible={isSheetVisible} title={t('title')} onClose={closeSheet}>
        <SearchLocationForm onSaved={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '55%',
    minHeight: sizes.touchTarget,
  },
});
