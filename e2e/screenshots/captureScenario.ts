import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import type { Session } from '@tickover/contracts/auth';

import { createPhone } from '../support/phone';
import type { ServerUrls } from '../support/servers';
import { createApiClient } from '../support/users';
import { findAccessibilityViolations } from './accessibility';
import type { FeatureScenario } from './loadScenarios';
import type { Options } from './options';
import { expandViewport, takeScreenshot } from './takeScreenshot';

export const COLOUR_SCHEMES = ['light', 'dark'] as const;
export type ColourScheme = (typeof COLOUR_SCHEMES)[number];

export interface Capture {
  scenario: FeatureScenario;
  colourScheme: ColourScheme;
  filePath: string;
}

export interface ScenarioResult {
  captures: Capture[];
  /** A failed step, errors in the page and accessibility violations. */
  errors: string[];
}

interface CaptureContext {
  browser: Browser;
  urls: ServerUrls;
  session: Session | null;
  options: Options;
}

export async function captureScenario(
  scenario: FeatureScenario,
  { browser, urls, session, options }: CaptureContext,
): Promise<ScenarioResult> {
  const { viewport, isFullHeight, outputDirectory } = options;
  const getFilePath = (suffix: string) => path.join(outputDirectory, `${scenario.id}.${suffix}.png`);
  await mkdir(path.join(outputDirectory, scenario.feature), { recursive: true });
  for (const suffix of [...COLOUR_SCHEMES, 'failed']) await rm(getFilePath(suffix), { force: true });

  const { page, pageErrors } = await createPhone(browser, {
    previewUrl: urls.previewUrl,
    session,
    viewport,
    deviceScaleFactor: 2,
  });
  const api = createApiClient(urls.apiUrl, session?.token);
  const captures: Capture[] = [];
  const errors: string[] = [];

  try {
    await scenario.arrange?.({ page, api });
    await page.goto(urls.previewUrl);
    await scenario.steps({ page, api });
    if (isFullHeight) await expandViewport(page, viewport);

    for (const colourScheme of COLOUR_SCHEMES) {
      await page.emulateMedia({ colorScheme: colourScheme });
      const filePath = getFilePath(colourScheme);
      await writeFile(filePath, await takeScreenshot(page));
      captures.push({ scenario, colourScheme, filePath });
      errors.push(...(await findAccessibilityViolations(page)));
    }
  } catch (error) {
    await page.screenshot({ path: getFilePath('failed') });
    errors.push(`${String(error)}\nSee ${getFilePath('failed')}`);
  } finally {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }

  return { captures, errors: [...new Set([...pageErrors, ...errors])] };
}
