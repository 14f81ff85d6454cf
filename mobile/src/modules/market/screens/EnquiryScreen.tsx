import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { enquiryRequestSchema, type ListingSummary } from '@tickover/contracts/market';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ActionBar,
  Button,
  Card,
  FormTextField,
  Header,
  MessageState,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { useServices } from '../../../services/ServicesContext';
import { useLocalAccountStore } from '../../../store/sessionStore';
import { allowBlank } from '../../../utils/formFields';
import { ListingSummaryRow } from '../components/ListingSummaryRow';
import { PartExchangeCard } from '../components/PartExchangeCard';
import { useSendEnquiry } from '../hooks/useListings';
import { getSellerName } from '../services/describeListing';

const fields = enquiryRequestSchema.shape;

const enquiryFormSchema = z.object({
  name: fields.name,
  phone: allowBlank(fields.phone.unwrap()),
  message: fields.message,
  partExchangeVehicleId: fields.partExchangeVehicleId.unwrap(),
});

export function EnquiryScreen({ route }: StaticScreenProps<{ listing: ListingSummary }>) {
  const { listing } = route.params;
  const { t } = useTranslation('market', { keyPrefix: 'enquiry' });
  const navigation = useNavigation();
  const { haptics, idGenerator } = useServices();
  const { showError } = useFeedback();
  const email = useLocalAccountStore((state) => state.user?.email);
  const [enquiryId] = useState(() => idGenerator.generateId());
  const sendEnquiry = useSendEnquiry(listing.id);
  const { control, formState, handleSubmit } = useZodForm(enquiryFormSchema, {
    name: '',
    phone: '',
    message: t('defaultMessage'),
    partExchangeVehicleId: null,
  });
  useDiscardGuard(formState.isDirty && !sendEnquiry.isSuccess);

  const submitForm = handleSubmit((values) =>
    sendEnquiry.mutate(
      { ...values, id: enquiryId },
      { onSuccess: () => haptics.playSuccess(), onError: showError },
    ),
  );

  if (sendEnquiry.isSuccess) {
    return (
      <Screen>
        <Header title={t('title')} />
        <ScrollContent>
          <MessageState
            icon="checkmark"
            tone="success"
            title={t('sentTitle')}
            message={t('sentMessage', { email })}
            action={{ label: t('sentAction'), onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <Card>
          <ListingSummaryRow listing={listing} caption={getSellerName(listing)} />
          <Notice tone="info" icon="mail-outline" message={t('disclosure', { email })} />
        </Card>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('name')}
            autoComplete="name"
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('phone')}
            autoComplete="tel"
            keyboardType="phone-pad"
          />
          <FormTextField control={control} name="message" label={t('message')} multiline />
        </Card>
        {listing.dealerName !== null && (
          <Controller
            control={control}
            name="partExchangeVehicleId"
            render={({ field }) => <PartExchangeCard vehicleId={field.value} onChange={field.onChange} />}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('send')} isLoading={sendEnquiry.isPending} onPress={() => void submitForm()} />
      </ActionBar>
    </Screen>
  );
}
