import { getListingTitle, type ListingSummary } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../../components/ui';
import { fixedColors, radii, shadows, sizes, spacing } from '../../../constants/theme';
import { useSavedToggle } from '../hooks/useSavedListings';

/** A heart on a white disc, legible over a photo or a header. */
export function SaveButton({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('market');
  const { isSaved, toggleSaved } = useSavedToggle(listing);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('card.save', { title: getListingTitle(listing) })}
      aria-checked={isSaved}
      onPress={toggleSaved}
      style={styles.touchTarget}
    >
      <View style={styles.disc}>
        <Icon name={isSaved ? 'heart' : 'heart-outline'} color={isSaved ? 'errorBar' : 'navy'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.onGradient,
    boxShadow: shadows.card,
  },
});
