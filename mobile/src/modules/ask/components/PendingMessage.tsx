import { useTranslation } from 'react-i18next';

import { Notice, VStack } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { isNetworkError } from '../../../services/http/ApiError';
import { QuestionBubble, ReplyBubble } from './Bubbles';
import { TypingIndicator } from './TypingIndicator';

interface PendingMessageProps {
  text: string;
  isAwaitingReply: boolean;
  /** Null when the request failed before the tab was opened. */
  error: Error | null;
  onRetry: () => void;
}

export function PendingMessage({ text, isAwaitingReply, error, onRetry }: PendingMessageProps) {
  const { t } = useTranslation('ask', { keyPrefix: 'thread' });
  const failureMessage = error && !isNetworkError(error) ? getErrorMessage(error) : t('noReplyMessage');
  return (
    <VStack gap="md">
      <QuestionBubble text={text} />
      {isAwaitingReply ? (
        <ReplyBubble>
          <TypingIndicator />
        </ReplyBubble>
      ) : (
        <Notice
          tone="warning"
          title={t('noReplyTitle')}
          message={failureMessage}
          action={{ label: t('resend'), onPress: onRetry }}
        />
      )}
    </VStack>
  );
}
