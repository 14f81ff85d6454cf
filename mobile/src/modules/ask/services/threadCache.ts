import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { AskMessage } from '@tickover/contracts/ask';
import type { Page } from '@tickover/contracts/common';

import { getVehicleKey } from '../../vehicles/services/vehicleCache';

type Thread = InfiniteData<Page<AskMessage>>;

const EMPTY_THREAD: Thread = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function getThreadKey(vehicleId: string) {
  return [...getVehicleKey(vehicleId), 'askMessages'];
}

function prependMessage(thread: Thread, message: AskMessage): Thread {
  const pages = thread.pages.map((page, index) => {
    const otherItems = page.items.filter(({ id }) => id !== message.id);
    return { ...page, items: index === 0 ? [message, ...otherItems] : otherItems };
  });
  return { ...thread, pages };
}

export async function cacheMessage(queryClient: QueryClient, message: AskMessage): Promise<void> {
  const queryKey = getThreadKey(message.vehicleId);
  const needsRefetch = queryClient.isFetching({ queryKey }) > 0 || !queryClient.getQueryData(queryKey);

  // A fetch that started before the reply would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Thread>(queryKey, (thread = EMPTY_THREAD) => prependMessage(thread, message));
  if (needsRefetch) void queryClient.invalidateQueries({ queryKey });
}
