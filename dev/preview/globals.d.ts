import type { PreviewServices } from './createPreviewServices';

declare global {
  interface Window {
    /** Lets a test or the browser's console inspect and control the fakes. */
    previewServices: PreviewServices;
  }
}
