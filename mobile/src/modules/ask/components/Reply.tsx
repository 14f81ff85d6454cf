import type { AskLink, AskMessage } from '@tickover/contracts/ask';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipGroup, HStack, Icon, IconTile, Text, Touchable } from '../../../components/ui';
import { sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useOpenAskLink } from '../hooks/useOpenAskLink';
import { ReplyBubble } from './Bubbles';
import { ReplyText } from './ReplyText';

function ReplyLink({ link, onPress }: { link: AskLink; onPress: () => void }) {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={link.label}
      onPress={onPress}
      style={[styles.link, { borderColor: colors.divider }]}
    >
      <Text variant="label" color="primary">
        {link.label}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

export function Reply({ message, onAsk }: { message: AskMessage; onAsk: (text: string) => void }) {
  const { t } = useTranslation('ask');
  const openLink = useOpenAskLink(message.vehicleId);
  const { text, fieldsUsed, suggestions, isUrgent } = message;
  const emergencyLink = message.links.find(({ target }) => target === 'emergencyCall');
  const links = message.links.filter((link) => link !== emergencyLink);

  return (
    <ReplyBubble isUrgent={isUrgent}>
      {isUrgent && (
        <HStack gap="sm">
          <IconTile name="warning" tone="error" size={32} isRound />
          <Text variant="cardTitle" color="error">
            {t('thread.urgent')}
          </Text>
        </HStack>
      )}
      {emergencyLink && (
        <Button
          label={emergencyLink.label}
          variant="destructive"
          icon="call"
          onPress={() => openLink(emergencyLink)}
        />
      )}
      <ReplyText text={text} />
      {fieldsUsed.length > 0 && (
        <HStack gap="xs" align="flex-start">
          <Icon name="document-text-outline" size={15} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t('thread.dataUsed', { fields: fieldsUsed.map((field) => t(`fields.${field}`)).join(', ') })}
          </Text>
        </HStack>
      )}
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => onAsk(suggestion)} />
          ))}
        </ChipGroup>
      )}
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((link) => (
            <ReplyLink key={link.label} link={link} onPress={() => openLink(link)} />
          ))}
        </View>
      )}
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.xs, marginBottom: -spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
  },
});
