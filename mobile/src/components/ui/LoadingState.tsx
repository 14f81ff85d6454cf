import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Card } from './Card';
import { RowGroup } from './Row';
import { HStack, VStack } from './Stack';

function Block({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: radii.control, backgroundColor: colors.divider }} />;
}

function RowSkeleton() {
  return (
    <HStack gap="md" style={styles.row}>
      <Block width={40} height={40} />
      <VStack gap="sm" flex={1}>
        <Block width="70%" height={14} />
        <Block width="45%" height={10} />
      </VStack>
    </HStack>
  );
}

function RowsSkeleton() {
  return (
    <RowGroup>
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </RowGroup>
  );
}

function CardSkeleton() {
  return (
    <Card>
      <Block height={112} />
      <Block width="50%" height={18} />
      <Block width="75%" height={12} />
      <Block height={32} />
    </Card>
  );
}

/** A skeleton of the content that is loading: groups of `rows`, or picture `cards`. */
export function LoadingState({ layout = 'rows' }: { layout?: 'rows' | 'cards' }) {
  const { t } = useTranslation();
  const Skeleton = layout === 'rows' ? RowsSkeleton : CardSkeleton;
  return (
    <VStack accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      <Skeleton />
      <Skeleton />
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
