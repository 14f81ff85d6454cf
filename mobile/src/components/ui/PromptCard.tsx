import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const MIN_TEXT_WIDTH = 100;

interface PromptCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: Action | null;
}

/** One thing that needs doing, with the button that does it. */
export function PromptCard({ icon, tone, title, message, action }: PromptCardProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <HStack gap="md" canWrap>
        <IconTile name={icon} tone={tone} />
        <VStack flex={1} style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </VStack>
        {action && <Button variant="secondary" size="small" {...action} />}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
