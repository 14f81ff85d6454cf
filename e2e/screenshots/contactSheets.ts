import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { COLOUR_SCHEMES, type Capture } from './captureScenario';

const CAPTURES_PER_SHEET = 5;
const LABEL_HEIGHT_PX = 28;
const MARGIN_PX = 6;
const BACKGROUND_COLOUR = '#C5CAD6';

/** Replaces `<feature>/sheets/` with the feature's captures side by side. Returns the files' paths. */
export async function writeContactSheets(
  feature: string,
  captures: Capture[],
  outputDirectory: string,
): Promise<string[]> {
  const sheetDirectory = path.join(outputDirectory, feature, 'sheets');
  await rm(sheetDirectory, { recursive: true, force: true });
  await mkdir(sheetDirectory);

  const sheetPaths: string[] = [];
  for (const colourScheme of COLOUR_SCHEMES) {
    const matches = captures.filter(
      (capture) => capture.scenario.feature === feature && capture.colourScheme === colourScheme,
    );
    for (let startIndex = 0; startIndex < matches.length; startIndex += CAPTURES_PER_SHEET) {
      const sheetPath = path.join(
        sheetDirectory,
        `${colourScheme}-${startIndex / CAPTURES_PER_SHEET + 1}.png`,
      );
      await writeSheet(sheetPath, matches.slice(startIndex, startIndex + CAPTURES_PER_SHEET));
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}

async function writeSheet(sheetPath: string, captures: Capture[]): Promise<void> {
  const tiles = await Promise.all(captures.map(renderTile));
  const tileWidth = Math.max(...tiles.map(({ info }) => info.width));
  const height = Math.max(...tiles.map(({ info }) => info.height));

  await sharp({
    create: { width: tileWidth * tiles.length, height, channels: 3, background: BACKGROUND_COLOUR },
  })
    .composite(tiles.map(({ data }, index) => ({ input: data, left: index * tileWidth, top: 0 })))
    .toFile(sheetPath);
}

/** Renders a capture at half size, under its scenario's name. */
async function renderTile({ filePath, scenario }: Capture) {
  const image = sharp(filePath);
  const width = (await image.metadata()).width / 2;
  const label = { text: { text: scenario.name, font: 'sans bold 14', width, rgba: true } };

  return image
    .resize(width)
    .extend({
      top: LABEL_HEIGHT_PX,
      right: MARGIN_PX,
      bottom: MARGIN_PX,
      left: MARGIN_PX,
      background: BACKGROUND_COLOUR,
    })
    .composite([{ input: label, left: MARGIN_PX, top: MARGIN_PX }])
    .toBuffer({ resolveWithObject: true });
}
