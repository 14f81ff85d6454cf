import { View } from 'react-native';

import { OfflineNotice, VStack } from '../../../components/ui';

/** The empty view adds a gap below the notice only while the notice is drawn. */
export function OfflineListHeader({ error }: { error: unknown }) {
  return (
    <VStack gap="md">
      <OfflineNotice error={error} />
      <View />
    </VStack>
  );
}
