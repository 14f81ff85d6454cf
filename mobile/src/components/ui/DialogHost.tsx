import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { closeDialog, useDialogStore, type DialogRequest } from '../../store/dialogStore';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';

function cancelDialog() {
  closeDialog(false);
}

function Dialog({ request }: { request: DialogRequest }) {
  const { t } = useTranslation();
  const colors = useColors();

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelDialog();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      aria-label={request.title}
      onAccessibilityEscape={cancelDialog}
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.overlay}>
        <Card style={styles.dialog}>
          <VStack gap="md" align="center">
            <IconTile name={request.icon} tone={request.isDestructive ? 'error' : 'info'} size={64} isRound />
            <Text role="heading" variant="cardTitle" align="center">
              {request.title}
            </Text>
            <Text color="textSecondary" align="center">
              {request.message}
            </Text>
          </VStack>
          <VStack gap="xs">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={request.cancelLabel ?? t('actions.cancel')}
              variant="text"
              onPress={cancelDialog}
            />
          </VStack>
        </Card>
      </ScrollView>
    </Animated.View>
  );
}

/**
 * Draws the dialog of `confirmAction` over its children. It is not a Modal, because iOS refuses to present
 * one while a Sheet is closing.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const request = useDialogStore((state) => state.request);
  useEffect(() => cancelDialog, []);

  return (
    <View style={styles.host}>
      {/* A collapsable view would remount its native children whenever importantForAccessibility changes. */}
      <View
        collapsable={false}
        style={styles.host}
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {request && <Dialog request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  overlay: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 340, gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.md },
});
