import { StackActions, useNavigation } from '@react-navigation/native';
import { bookingRequestSchema, type Booking, type BookingRequest } from '@tickover/contracts/bookings';
import { phoneNumberSchema } from '@tickover/contracts/common';
import type { Provider, ServiceType } from '@tickover/contracts/providers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { i18n } from '../../../i18n/i18n';
import { hasErrorCode } from '../../../services/http/ApiError';
import { useServices } from '../../../services/ServicesContext';
import { allowBlank } from '../../../utils/formFields';
import { usePreviousContact, useRequestBooking } from './useBookings';

const bookingFormSchema = bookingRequestSchema.pick({ serviceType: true, contactName: true }).extend({
  slot: z.string().min(1, { error: () => i18n.t('form.chooseSlot', { ns: 'bookings' }) }),
  contactPhone: allowBlank(phoneNumberSchema),
  notes: bookingRequestSchema.shape.notes.unwrap(),
});

const EDITABLE_FIELDS = ['vehicleId', 'serviceType', 'slot', 'contactName', 'contactPhone', 'notes'] as const;

export function useBookingForm(garage: Provider, vehicleId: string, preferredServiceType?: ServiceType) {
  const { t } = useTranslation('bookings', { keyPrefix: 'form' });
  const navigation = useNavigation();
  const { idGenerator, haptics } = useServices();
  const { showError, showErrorMessage } = useFeedback();
  const requestBooking = useRequestBooking();
  // One ID for every attempt, so that a retry after a lost response books once.
  const [id] = useState(() => idGenerator.generateId());

  const service = garage.services.find(({ type }) => type === preferredServiceType) ?? garage.services[0];
  const previousContact = usePreviousContact();
  const form = useZodForm(bookingFormSchema, {
    ...previousContact,
    serviceType: service?.type,
    slot: '',
    notes: '',
  });
  const { contactName, contactPhone, notes } = form.formState.dirtyFields;
  const { releaseGuard } = useDiscardGuard(Boolean(contactName || contactPhone || notes));

  function showConfirmation(booking: Booking, request: BookingRequest) {
    // When only the response to an earlier attempt was lost, the server returns that attempt's booking.
    const isAsRequested = EDITABLE_FIELDS.every((field) => booking[field] === request[field]);
    if (isAsRequested) haptics.playSuccess();
    else showErrorMessage(t('alreadySent'));

    releaseGuard();
    navigation.dispatch(StackActions.replace('BookingDetail', { bookingId: id, isNew: true }));
  }

  function showFailure(error: Error) {
    showError(error);
    if (!hasErrorCode(error, 'slot_unavailable')) return;
    form.setValue('slot', '');
    form.setError('slot', { message: getErrorMessage(error) });
  }

  const submitForm = form.handleSubmit(
    (values) =>
      requestBooking.mutate(
        { ...values, id, vehicleId, providerId: garage.id },
        { onSuccess: showConfirmation, onError: showFailure },
      ),
    (errors) => {
      // The calendar cannot take the focus, so its error may be off the screen.
      if (errors.slot) showErrorMessage(t('chooseSlot'));
    },
  );

  return { control: form.control, submitForm, isSubmitting: requestBooking.isPending };
}
