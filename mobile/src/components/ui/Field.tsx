import type { ReactNode } from 'react';

import { VStack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" accessibilityLiveRegion="polite" variant="captionStrong" color="error">
      {message}
    </Text>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <VStack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </VStack>
  );
}
