import { useNavigation } from '@react-navigation/native';
import { breakdownCoverSchema, type BreakdownCover } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  FormTextField,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { confirmAction } from '../../../store/dialogStore';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { useBreakdownCover, useSaveBreakdownCover } from '../hooks/useBreakdownCover';

const BLANK_COVER: BreakdownCover = { providerName: '', phone: '', membershipNo: '' };

function BreakdownCoverForm({ savedCover }: { savedCover: BreakdownCover | null }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'cover' });
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  const { control, formState, handleSubmit } = useZodForm(breakdownCoverSchema, savedCover ?? BLANK_COVER);
  const { releaseGuard } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending } = useSaveBreakdownCover();

  function saveCover(cover: BreakdownCover | null) {
    mutate(cover, {
      onSuccess: () => {
        showSuccess(t(cover ? 'saved' : 'removed'));
        releaseGuard();
        navigation.goBack();
      },
      onError: showError,
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'card-outline',
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) saveCover(null);
  }

  return (
    <>
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <Text color="textSecondary">{t('intro')}</Text>
        <Card>
          <FormTextField
            control={control}
            name="providerName"
            label={t('providerName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('phone')}
            hint={t('phoneHint')}
            keyboardType="phone-pad"
          />
          <FormTextField
            control={control}
            name="membershipNo"
            label={t('membershipNo')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
        {savedCover && (
          <Button
            label={t('remove')}
            variant="destructiveText"
            isDisabled={isPending}
            onPress={() => void confirmRemoval()}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('save')} isLoading={isPending} onPress={() => void handleSubmit(saveCover)()} />
      </ActionBar>
    </>
  );
}

export function BreakdownCoverScreen() {
  const { t } = useTranslation('helpNow');
  const coverQuery = useBreakdownCover();

  return (
    <Screen>
      <HelpNowHeader title={t('cover.title')} />
      {coverQuery.data === undefined ? (
        <ScrollContent>
          <QueryState query={coverQuery} />
        </ScrollContent>
      ) : (
        <BreakdownCoverForm savedCover={coverQuery.data} />
      )}
    </Screen>
  );
}
