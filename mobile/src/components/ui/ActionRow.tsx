import type { ComponentProps } from 'react';

import { Row } from './Row';
import { Spinner } from './Spinner';

interface ActionRowProps extends Pick<ComponentProps<typeof Row>, 'icon' | 'tone' | 'title' | 'subtitle'> {
  isPending: boolean;
  /** Replaces `subtitle` while `isPending`. */
  pendingSubtitle: string;
  onPress: () => void;
}

/** A row that starts a request. It keeps its height and cannot be pressed until the request ends. */
export function ActionRow({ isPending, pendingSubtitle, onPress, ...rowProps }: ActionRowProps) {
  if (!isPending) return <Row {...rowProps} onPress={onPress} />;
  return <Row {...rowProps} subtitle={pendingSubtitle} trailing={<Spinner />} />;
}
