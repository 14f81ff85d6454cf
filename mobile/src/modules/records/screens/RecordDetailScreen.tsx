import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatDate, formatMiles, formatPence, formatPounds } from '@tickover/contracts/common';
import {
  CATEGORY_LABELS,
  isFuelCategory,
  WORK_ITEM_LABELS,
  type FuelCategory,
  type VehicleRecord,
} from '@tickover/contracts/records';
import { stripManualReference } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  BulletList,
  Button,
  Card,
  CardHeader,
  DetailRow,
  Header,
  HeroCard,
  HStack,
  Icon,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
  Tile,
  TileGrid,
  VStack,
} from '../../../components/ui';
import { AttachmentRow } from '../../files/components/AttachmentRow';
import { useEconomyByRecordId } from '../../fuel/hooks/useFuelEconomy';
import { formatEconomy } from '../../fuel/services/formatFuel';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';
import { DeleteRecordButton } from '../components/DeleteRecordButton';
import { RecordLoader } from '../components/RecordLoader';
import { useReceipts } from '../hooks/useRecordOverview';
import { CATEGORY_APPEARANCES, getPayeeLabel, getRecordTitle } from '../services/describeRecord';

function RecordHero({ record }: { record: VehicleRecord }) {
  const { category, date, costGbpPence } = record;
  return (
    <HeroCard>
      <HStack gap="lg">
        <VStack flex={1}>
          <Text variant="label" color="onGradientAccent">
            {formatDate(date)}
          </Text>
          {costGbpPence !== null && (
            <Text variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
              {formatPounds(costGbpPence)}
            </Text>
          )}
          <Text variant="cardTitle" color="onGradientSecondary" numberOfLines={2}>
            {getRecordTitle(record)}
          </Text>
        </VStack>
        <Icon name={CATEGORY_APPEARANCES[category].icon} size={48} color="onGradientAccent" />
      </HStack>
    </HeroCard>
  );
}

function FuelTiles({ record, category }: { record: VehicleRecord; category: FuelCategory }) {
  const { t } = useTranslation(['fuel', 'common']);
  const economy = useEconomyByRecordId(record.vehicleId).get(record.id);
  const quantity = record.litres ?? record.kwh;
  const unitPrice =
    record.costGbpPence === null || quantity === null
      ? t('common:notRecorded')
      : formatPence(record.costGbpPence / quantity);

  return (
    <TileGrid>
      <Tile
        icon="pricetag-outline"
        label={t(`${category}.unitPrice`)}
        value={unitPrice}
        caption={record.isFullTank ? undefined : t(`${category}.partial`)}
      />
      {economy !== undefined && (
        <Tile
          icon="speedometer-outline"
          label={t('economy.title')}
          value={formatEconomy(category, economy)}
        />
      )}
    </TileGrid>
  );
}

function RecordDetail({ record }: { record: VehicleRecord }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { id: recordId, vehicleId, category, mileage, workItems, fixedAdvisories, notes } = record;
  const receipts = useReceipts(vehicleId, recordId);
  const formRouteName = isFuelCategory(category) ? 'FuelEntryForm' : 'RecordForm';

  return (
    <Screen>
      <Header title={CATEGORY_LABELS[category]} />
      <ScrollContent>
        <UploadsNotice entityId={recordId} />
        <RecordHero record={record} />
        {isFuelCategory(category) && <FuelTiles record={record} category={category} />}
        <RowGroup>
          <DetailRow label={t('fields.mileage')} value={mileage === null ? null : formatMiles(mileage)} />
          <DetailRow label={getPayeeLabel(category)} value={record.garage} />
        </RowGroup>
        {workItems.length > 0 && (
          <Card>
            <CardHeader icon="build-outline" title={t('fields.workItems')} />
            <BulletList items={workItems.map((workItem) => WORK_ITEM_LABELS[workItem])} />
          </Card>
        )}
        {fixedAdvisories.length > 0 && (
          <Card>
            <CardHeader icon="construct-outline" title={t('fields.fixedAdvisories')} />
            <BulletList items={fixedAdvisories.map(({ text }) => stripManualReference(text))} />
          </Card>
        )}
        {receipts.length > 0 && (
          <Card>
            <CardHeader icon="attach" title={t('fields.receipts')} />
            <AttachmentRow files={receipts} />
          </Card>
        )}
        {notes !== '' && (
          <Card>
            <CardHeader icon="document-text-outline" title={t('fields.notes')} />
            <Text selectable>{notes}</Text>
          </Card>
        )}
        <DeleteRecordButton record={record} receipts={receipts} />
      </ScrollContent>
      <ActionBar>
        <Button
          icon="create-outline"
          label={t('detail.edit')}
          onPress={() => navigation.navigate(formRouteName, { vehicleId, recordId })}
        />
      </ActionBar>
    </Screen>
  );
}

export function RecordDetailScreen({ route }: StaticScreenProps<{ vehicleId: string; recordId: string }>) {
  return <RecordLoader {...route.params} renderScreen={(record) => <RecordDetail record={record} />} />;
}
