import { findPaidPlan } from '@tickover/contracts/billing';
import { App } from '@tickover/mobile/src/App';
import { AppThemeProvider } from '@tickover/mobile/src/app/AppThemeProvider';
import { Button, Card, Row, Text } from '@tickover/mobile/src/components/ui';
import { fixedColors, spacing } from '@tickover/mobile/src/constants/theme';
import type { Services } from '@tickover/mobile/src/services/services';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { usePaymentSheetStore, type PaymentRequest } from './interactiveBilling';

function PaymentSheet({ product, resolve }: PaymentRequest) {
  return (
    <Modal transparent statusBarTranslucent aria-label="Test store" onRequestClose={() => resolve('cancel')}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.overlay}>
          <Card>
            <Row
              icon="bag-handle-outline"
              title="Test store: no money is taken"
              subtitle={product.productId}
              trailing={<Text variant="cardTitle">{product.displayPrice}</Text>}
            />
            <Button label={`Pay ${product.displayPrice}`} onPress={() => resolve('grant')} />
            {findPaidPlan(product.productId) && (
              <Button
                variant="secondary"
                size="small"
                label="Pay, then expire in a minute"
                onPress={() => resolve('expire')}
              />
            )}
            <Button
              variant="secondary"
              size="small"
              label="Leave pending"
              onPress={() => resolve('leavePending')}
            />
            <Button
              variant="secondary"
              size="small"
              label="Decline the card"
              onPress={() => resolve('refuse')}
            />
            <Button variant="text" size="small" label="Cancel" onPress={() => resolve('cancel')} />
          </Card>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Draws the fake store's sheet over the app, as the operating system draws the real one. */
export function AppWithPaymentSheet({ services }: { services: Services }) {
  const request = usePaymentSheetStore((state) => state.request);
  return (
    <>
      <App services={services} />
      {request && (
        <AppThemeProvider>
          <PaymentSheet {...request} />
        </AppThemeProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', padding: spacing.sm, backgroundColor: fixedColors.scrim },
});
