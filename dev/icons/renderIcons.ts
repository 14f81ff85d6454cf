// Renders mobile/assets/*.png from the two SVG files beside this script.
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MARK_PATH = path.join(import.meta.dirname, 'mark.svg');
const BACKGROUND_PATH = path.join(import.meta.dirname, 'background.svg');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');

const ICON_SIZE_PX = 1024;
const IOS_MARK_SIZE_PX = 800;
// Android masks an adaptive icon to a central circle of 66/108 of its size.
const ADAPTIVE_MARK_SIZE_PX = 520;
const NOTIFICATION_ICON_SIZE_PX = 96;

/** Renders the mark at the centre of a transparent square. */
function renderMark(markSizePx: number, canvasSizePx: number): Sharp {
  const margin = (canvasSizePx - markSizePx) / 2;
  return sharp(MARK_PATH)
    .resize(markSizePx)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' });
}

/** Sets every colour channel to white and preserves alpha, which is all that Android reads. */
function convertToSilhouette(image: Sharp): Sharp {
  return image.linear(0, 255);
}

const iosMark = await renderMark(IOS_MARK_SIZE_PX, ICON_SIZE_PX).toBuffer();

const imagesByFileName = {
  // The App Store rejects an icon that has an alpha channel.
  'icon.png': sharp(BACKGROUND_PATH)
    .composite([{ input: iosMark }])
    .removeAlpha(),
  'adaptive-icon-background.png': sharp(BACKGROUND_PATH),
  'adaptive-icon-foreground.png': renderMark(ADAPTIVE_MARK_SIZE_PX, ICON_SIZE_PX),
  'adaptive-icon-monochrome.png': convertToSilhouette(renderMark(ADAPTIVE_MARK_SIZE_PX, ICON_SIZE_PX)),
  'notification-icon.png': convertToSilhouette(sharp(MARK_PATH).resize(NOTIFICATION_ICON_SIZE_PX)),
  'splash-icon.png': sharp(MARK_PATH),
};

for (const [fileName, image] of Object.entries(imagesByFileName)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
