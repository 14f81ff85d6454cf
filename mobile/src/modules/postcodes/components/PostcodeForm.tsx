import {
  normalizePostcode,
  postcodeRequestSchema,
  type PostcodeLocation,
} from '@tickover/contracts/postcodes';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice, VStack } from '../../../components/ui';
import { useZodForm } from '../../../hooks/useZodForm';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { usePostcodeLocation } from '../hooks/usePostcodeLocation';

/** Names the town as soon as the text resolves. An error waits for the submit, since the text may be unfinished. */
export function PostcodeForm({ onSubmit }: { onSubmit: (location: PostcodeLocation) => void }) {
  const { t } = useTranslation('postcodes', { keyPrefix: 'form' });
  const { control, handleSubmit, setError, formState } = useZodForm(postcodeRequestSchema, { postcode: '' });
  const text = useWatch({ control, name: 'postcode' });
  const { data: location, refetch } = usePostcodeLocation(normalizePostcode(text));

  const submitPostcode = handleSubmit(async () => {
    if (location) return onSubmit(location);

    const result = await refetch({ cancelRefetch: false });
    if (result.data) return onSubmit(result.data);
    if (result.error) setError('postcode', { message: getErrorMessage(result.error) });
  });

  return (
    <VStack gap="md">
      <FormTextField
        control={control}
        name="postcode"
        label={t('label')}
        hint={location ? undefined : t('hint')}
        icon="search-outline"
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => void submitPostcode()}
      />
      {location && (
        <Notice
          tone="success"
          icon="location-outline"
          title={location.town}
          message={location.isApproximate ? t('approximate', { district: location.district }) : undefined}
        />
      )}
      <Button
        variant="secondary"
        label={t('submit')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitPostcode()}
      />
    </VStack>
  );
}
