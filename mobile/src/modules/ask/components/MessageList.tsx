import type { AskMessage } from '@tickover/contracts/ask';
import { formatDate, toIsoDate, type IsoDate } from '@tickover/contracts/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { Notice, Spinner, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks/useNow';
import type { AskThread } from '../hooks/useAskThread';
import { QuestionBubble } from './Bubbles';
import { PendingMessage } from './PendingMessage';
import { Reply } from './Reply';

const LIST_PADDING = spacing.sm;

function getMessageDate({ createdAt }: AskMessage): IsoDate {
  return toIsoDate(new Date(createdAt));
}

function OlderMessagesState({ query }: Pick<AskThread, 'query'>) {
  const { t } = useTranslation(['ask', 'common']);

  if (query.isFetchingNextPage) return <Spinner accessibilityLabel={t('thread.loadingOlder')} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <VStack style={styles.message}>
      <Notice
        tone="error"
        message={t('thread.olderFailed')}
        action={{ label: t('common:actions.retry'), onPress: () => void query.fetchNextPage() }}
      />
    </VStack>
  );
}

/** An inverted FlatList, which FlashList 2.0 cannot be, stays on the newest reply as the keyboard opens. */
export function MessageList({ thread, onAsk }: { thread: AskThread; onAsk: (text: string) => void }) {
  const { t } = useTranslation('ask', { keyPrefix: 'thread' });
  const today = useToday();
  const listRef = useRef<FlatList<AskMessage>>(null);
  const { query, messages, pendingQuestion } = thread;

  const [listHeight, setListHeight] = useState(Infinity);
  const [newestMessageHeight, setNewestMessageHeight] = useState(0);

  // A reply that is taller than the list is shown from its start.
  const offset = pendingQuestion ? 0 : Math.max(0, newestMessageHeight + LIST_PADDING * 2 - listHeight);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [offset, pendingQuestion]);

  function loadOlderMessages() {
    // The footer's height changes on a failure, which fires `onEndReached` again.
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  function renderMessage({ item: message, index }: ListRenderItemInfo<AskMessage>) {
    const date = getMessageDate(message);
    const olderMessage = messages[index + 1];
    return (
      <VStack
        gap="md"
        style={styles.message}
        onLayout={
          index === 0 ? (event) => setNewestMessageHeight(event.nativeEvent.layout.height) : undefined
        }
      >
        {(!olderMessage || getMessageDate(olderMessage) !== date) && (
          <Text variant="captionStrong" color="textSecondary" align="center">
            {date === today ? t('today') : formatDate(date)}
          </Text>
        )}
        <QuestionBubble text={message.question} />
        <Reply message={message} onAsk={onAsk} />
      </VStack>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={
        pendingQuestion && (
          <PendingMessage
            text={pendingQuestion.text}
            isAwaitingReply={thread.isAwaitingReply}
            error={thread.replyError}
            onRetry={() => thread.retryQuestion(pendingQuestion)}
          />
        )
      }
      ListHeaderComponentStyle={styles.message}
      ListFooterComponent={<OlderMessagesState query={query} />}
      onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: LIST_PADDING },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
