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

function MessagesSkeleton() {
  return (
    <VStack gap="md">
      <Card style={styles.question}>
        <Block height={12} />
      </Card>
      <Card style={styles.reply}>
        <Block height={12} />
        <Block height={12} />
        <Block width="60%" height={12} />
      </Card>
    </VStack>
  );
}

const SKELETONS = { rows: RowsSkeleton, cards: CardSkeleton, messages: MessagesSkeleton };

/** A skeleton of the content that is loading: groups of `rows`, picture `cards` or chat `messages`. */
export function LoadingState({ layout = 'rows' }: { layout?: keyof typeof SKELETONS }) {
  const { t } = useTranslation();
  const Skeleton = SKELETONS[layout];
  return (
    <VStack accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      <Skeleton />
      <Skeleton />
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  question: { alignSelf: 'flex-end', width: '60%' },
  reply: { width: '85%' },
});
