import { useNavigation } from '@react-navigation/native';
import { listServicesNewestFirst, type CheckResult } from '@tickover/contracts/checks';
import { formatDate, formatMiles } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardHeader, HStack, Row, RowGroup, Text, VStack } from '../../../../components/ui';
import { radii, spacing } from '../../../../constants/theme';
import { useColors } from '../../../../hooks/useColors';

type Service = ReturnType<typeof listServicesNewestFirst>[number];

function TimelineEntry({ service, isLast }: { service: Service; isLast: boolean }) {
  const { t } = useTranslation('checks', { keyPrefix: 'service' });
  const colors = useColors();
  return (
    <HStack gap="md" align="stretch">
      <VStack align="center" style={styles.rail}>
        <View style={[styles.marker, { borderColor: colors.primary }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </VStack>
      <VStack flex={1} style={!isLast && styles.entry}>
        <HStack justify="space-between" canWrap>
          <Text variant="value">{formatDate(service.date)}</Text>
          <Text variant="captionStrong" color={service.mileage === null ? 'textMuted' : 'heading'}>
            {service.mileage === null ? t('mileageMissing') : formatMiles(service.mileage)}
          </Text>
        </HStack>
        {service.work.length > 0 && <Text color="textSecondary">{service.work.join(' · ')}</Text>}
        <Text variant="caption" color="textMuted">
          {service.garage ?? t('garageMissing')}
        </Text>
      </VStack>
    </HStack>
  );
}

export function ServiceResult({ result, vehicleId }: { result: CheckResult<'service'>; vehicleId: string }) {
  const { t } = useTranslation('checks', { keyPrefix: 'service' });
  const navigation = useNavigation();
  const services = listServicesNewestFirst(result);

  return (
    <>
      {services.length > 0 && (
        <Card>
          <CardHeader icon="time-outline" title={t('title')} />
          <VStack>
            {services.map((service, index) => (
              <TimelineEntry key={index} service={service} isLast={index === services.length - 1} />
            ))}
          </VStack>
        </Card>
      )}
      <RowGroup>
        <Row
          icon="create-outline"
          title={t('addOwn')}
          subtitle={t('addOwnHint')}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId, tab: 'records' }, { pop: true })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { top: 3 },
  marker: { width: 14, height: 14, borderWidth: 3, borderRadius: radii.round },
  line: { flex: 1, width: 2 },
  entry: { paddingBottom: spacing.lg },
});
