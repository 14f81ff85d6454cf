import path from 'node:path';
import { parseArgs } from 'node:util';
import type { ViewportSize } from 'playwright-core';

import { REPOSITORY_DIRECTORY } from '../support/paths';
import { PHONE_VIEWPORT } from '../support/phone';

const VIEWPORTS = [{ width: 320, height: 693 }, PHONE_VIEWPORT, { width: 430, height: 932 }];

export interface Options {
  filters: string[];
  viewport: ViewportSize;
  isFullHeight: boolean;
  outputDirectory: string;
}

/** Parses `[filter...] [--width 320|390|430] [--full]` from the command line. */
export function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: String(PHONE_VIEWPORT.width) },
      full: { type: 'boolean', default: false },
    },
  });

  const viewport = VIEWPORTS.find(({ width }) => width === Number(values.width));
  if (viewport === undefined) throw new Error(`--width must be 320, 390 or 430: width=${values.width}`);

  const directoryName = values.full ? `${viewport.width}-full` : `${viewport.width}`;
  return {
    filters: positionals,
    viewport,
    isFullHeight: values.full,
    outputDirectory: path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName),
  };
}
