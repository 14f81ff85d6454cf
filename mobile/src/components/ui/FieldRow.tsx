import { Children, type ReactNode } from 'react';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { HStack, VStack } from './Stack';

/** Fields side by side, or stacked on a narrow phone and at a large font scale. */
export function FieldRow({ children }: { children: ReactNode }) {
  const isCompact = useIsCompactLayout();
  if (isCompact) return <VStack gap="md">{children}</VStack>;

  return (
    <HStack gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <VStack flex={1}>{child}</VStack>
      ))}
    </HStack>
  );
}
