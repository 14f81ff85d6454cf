// Entry point of the Chromium preview, which serves screenshots and end-to-end tests.
import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';

import { AppWithPaymentSheet } from './fakes/billing/AppWithPaymentSheet';
import { createInteractiveBilling } from './fakes/billing/interactiveBilling';
import { browserKeyValueStore } from './preview/browserStorage';
import { createPreviewServices } from './preview/createPreviewServices';

const services = { ...createPreviewServices(), billing: createInteractiveBilling(browserKeyValueStore) };
window.previewServices = services;
// Lets a test configure the fakes before the app reads them.
window.dispatchEvent(new Event('previewservicescreated'));

function Preview() {
  // The icon package's own loader calls Image.resolveAssetSource, which react-native-web lacks.
  const [isIconFontLoaded] = useFonts({ Ionicons: iconFont });
  return isIconFontLoaded ? <AppWithPaymentSheet services={services} /> : null;
}

registerRootComponent(Preview);
