import { CommonActions, useNavigation } from '@react-navigation/native';
import { listSuggestedQuestions } from '@tickover/contracts/ask';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryState, ScrollContent, VStack } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { appendToDraft } from '../askStore';
import { useAskThread } from '../hooks/useAskThread';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { Welcome } from './Welcome';

const SUGGESTION_COUNT = 4;
const RECENT_MESSAGE_COUNT = 5;

interface ConversationProps {
  vehicle: Vehicle;
  /** Asked once, and then removed from the route. */
  routeQuestion?: string;
}

export function Conversation({ vehicle, routeQuestion }: ConversationProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const thread = useAskThread(vehicle.id);
  const { query, messages, pendingQuestion, canAsk, askQuestion } = thread;

  /** Leaves `text` in the composer when it cannot be sent now. */
  function askOrDraftQuestion(text: string) {
    if (canAsk) askQuestion(text);
    else appendToDraft(vehicle.id, text);
  }

  const consumeRouteQuestion = useEffectEvent((text: string) => {
    navigation.dispatch(CommonActions.setParams({ question: undefined }));
    askOrDraftQuestion(text);
  });
  useEffect(() => {
    if (routeQuestion) consumeRouteQuestion(routeQuestion);
  }, [routeQuestion]);

  const recentQuestions = messages.slice(0, RECENT_MESSAGE_COUNT).map(({ question }) => question);
  const suggestions = listSuggestedQuestions(vehicle, today)
    .filter((suggestion) => !recentQuestions.includes(suggestion))
    .slice(0, SUGGESTION_COUNT);
  const isEmpty = messages.length === 0 && !pendingQuestion;
  const [newestMessage] = messages;
  const showsChips =
    !pendingQuestion && newestMessage && !newestMessage.isUrgent && newestMessage.suggestions.length === 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <VStack flex={1}>
        {isEmpty ? (
          <ScrollContent>
            {query.data ? (
              <Welcome vehicle={vehicle} suggestions={suggestions} onAsk={askOrDraftQuestion} />
            ) : (
              <QueryState query={query} layout="messages" />
            )}
          </ScrollContent>
        ) : (
          <MessageList thread={thread} onAsk={askOrDraftQuestion} />
        )}
      </VStack>
      <Composer
        vehicleId={vehicle.id}
        suggestions={showsChips ? suggestions : []}
        canAsk={canAsk}
        onAsk={askOrDraftQuestion}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
