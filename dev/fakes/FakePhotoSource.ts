import { buildReceiptSvg, buildRoadsideSvg } from './photoDrawings';
import { encodeDataUri } from './dataUri';

/** Supplies the pictures of the fake camera and photo library. */
export class FakePhotoSource {
  subject: 'vehicle' | 'receipt' = 'vehicle';
  /** The preview replaces this with a JPEG encoder, which needs a canvas. */
  encodePhoto = async (svgUri: string): Promise<string> => svgUri;
  private photoCount = 0;

  getSceneUri(): string {
    const svg = this.subject === 'receipt' ? buildReceiptSvg() : buildRoadsideSvg(this.photoCount);
    return encodeDataUri(svg, 'image/svg+xml');
  }

  createPhotoUri(): Promise<string> {
    const sceneUri = this.getSceneUri();
    this.photoCount += 1;
    return this.encodePhoto(sceneUri);
  }
}
