import type { ImageEncoder } from '@tickover/mobile/src/services/device/imageEncoder';

import { getBase64Content } from './dataUri';

export class FakeImageEncoder implements ImageEncoder {
  async encodeBase64Jpeg(uri: string): Promise<string> {
    return getBase64Content(uri);
  }
}
