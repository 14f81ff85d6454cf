import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VStack } from './Stack';

/** Spaces the notices above a list. It has no height while its children draw nothing. */
export function ListHeader({ children }: { children: ReactNode }) {
  return (
    <VStack gap="md">
      {children}
      {/* Adds a gap below the last child that is drawn. */}
      <View />
    </VStack>
  );
}
