import { useInfiniteQuery, useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useApi, useServices } from '../../../services/ServicesContext';
import { setPendingQuestion, useAskStore, type PendingQuestion } from '../askStore';
import { fetchAskMessages, postQuestion } from '../services/askService';
import { cacheMessage, getThreadKey } from '../services/threadCache';

export type AskThread = ReturnType<typeof useAskThread>;

/** The vehicle's messages, newest first, and the question that awaits a reply. */
export function useAskThread(vehicleId: string) {
  const api = useApi();
  const { idGenerator } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const threadKey = getThreadKey(vehicleId);

  const query = useInfiniteQuery({
    queryKey: threadKey,
    queryFn: ({ pageParam }) => fetchAskMessages(api, vehicleId, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const mutation = useMutation({
    mutationKey: threadKey,
    mutationFn: (question: PendingQuestion) => postQuestion(api, vehicleId, question),
    onMutate: (question) => setPendingQuestion(vehicleId, question),
    onSuccess: async (message) => {
      await cacheMessage(queryClient, message);
      setPendingQuestion(vehicleId, undefined);
      AccessibilityInfo.announceForAccessibility(message.text);
    },
  });
  // Also counts a request that was sent before the tab was last left.
  const isAwaitingReply = useIsMutating({ mutationKey: threadKey }) > 0 || mutation.isPending;

  const messages = query.data?.pages.flatMap((page) => page.items) ?? [];
  const sentQuestion = useAskStore((state) => state.pendingQuestions[vehicleId]);
  // A reply whose response was lost arrives with the next fetch.
  const pendingQuestion = messages.some(({ id }) => id === sentQuestion?.id) ? undefined : sentQuestion;

  return {
    query,
    messages,
    pendingQuestion,
    isAwaitingReply,
    replyError: mutation.error,
    canAsk: isOnline && !isAwaitingReply,
    askQuestion: (text: string) => mutation.mutate({ id: idGenerator.generateId(), text }),
    retryQuestion: mutation.mutate,
  };
}
