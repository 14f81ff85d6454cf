import { formatSlot, type BookingSlot } from '@tickover/contracts/bookings';
import {
  SERVICE_TYPE_LABELS,
  type GarageService,
  type Provider,
  type ServiceType,
} from '@tickover/contracts/providers';
import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  CardHeader,
  FormTextField,
  HStack,
  OfflineNotice,
  PickerField,
  ScrollContent,
  Text,
  VStack,
  type Option,
} from '../../../components/ui';
import { formatServicePrice } from '../../providers/services/describeResults';
import { VehiclePicker } from '../../vehicles/components/VehiclePicker';
import { useBookingForm } from '../hooks/useBookingForm';
import { SlotCard } from './SlotCard';

function toServiceOption({ type, priceGbpPence }: GarageService): Option<ServiceType> {
  const name = SERVICE_TYPE_LABELS[type];
  return {
    value: type,
    label: priceGbpPence === null ? name : `${name} · ${formatServicePrice(priceGbpPence)}`,
  };
}

interface BookingFormProps {
  garage: Provider;
  slots: BookingSlot[];
  vehicle: Vehicle;
  onChangeVehicle: (vehicleId: string) => void;
  preferredServiceType?: ServiceType;
}

export function BookingForm({
  garage,
  slots,
  vehicle,
  onChangeVehicle,
  preferredServiceType,
}: BookingFormProps) {
  const { t } = useTranslation('bookings', { keyPrefix: 'form' });
  const { control, submitForm, isSubmitting } = useBookingForm(garage, vehicle.id, preferredServiceType);
  const { field: serviceField } = useController({ control, name: 'serviceType' });
  const { field: slotField, fieldState: slotState } = useController({ control, name: 'slot' });
  const selectedSlot = slots.find(({ slot }) => slot === slotField.value);

  return (
    <>
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <Card>
          <HStack gap="md">
            <VStack flex={1}>
              <Text variant="cardTitle">{getVehicleName(vehicle)}</Text>
              <Text variant="caption" color="textMuted">
                {t('at', { garage: garage.name })}
              </Text>
            </VStack>
            <VehiclePicker vehicle={vehicle} onChange={onChangeVehicle} />
          </HStack>
          <PickerField
            icon="construct-outline"
            label={t('service')}
            options={garage.services.map(toServiceOption)}
            value={serviceField.value}
            onChange={serviceField.onChange}
          />
        </Card>
        <SlotCard
          slots={slots}
          motDue={serviceField.value === 'mot' ? vehicle.motDue : null}
          value={selectedSlot}
          onChange={slotField.onChange}
          error={slotState.error?.message}
        />
        <Card>
          <CardHeader icon="person-outline" title={t('contact')} />
          <FormTextField
            control={control}
            name="contactName"
            label={t('name')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="contactPhone"
            label={t('phone')}
            autoComplete="tel"
            keyboardType="phone-pad"
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('notes')}
            hint={t('contactHint')}
            multiline
          />
        </Card>
      </ScrollContent>
      <ActionBar>
        {selectedSlot && (
          <Text variant="label" color="heading" align="center">
            {formatSlot(selectedSlot)}
          </Text>
        )}
        <Button label={t('submit')} isLoading={isSubmitting} onPress={() => void submitForm()} />
      </ActionBar>
    </>
  );
}
