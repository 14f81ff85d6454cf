// Entry point of `npm run screenshots`.
import pMap from 'p-map';
import type { Browser } from 'playwright-core';

import { launchBrowser } from '../support/browser';
import { startServers, type ServerUrls } from '../support/servers';
import { captureScenario, type ScenarioResult } from './captureScenario';
import { writeContactSheets } from './contactSheets';
import { loadScenarios, type FeatureScenario } from './loadScenarios';
import { parseOptions } from './options';
import { getSession } from './sessions';

const CONCURRENT_SCENARIO_COUNT = 2;

const options = parseOptions();
const scenarios = await loadScenarios(options.filters);

async function runScenario(
  scenario: FeatureScenario,
  browser: Browser,
  urls: ServerUrls,
): Promise<ScenarioResult> {
  const session = await getSession(urls.apiUrl, scenario.login);
  const result = await captureScenario(scenario, { browser, urls, session, options });

  console.log(`${result.errors.length === 0 ? 'PASS' : 'FAIL'} ${scenario.id}`);
  for (const error of result.errors) console.log(error.replace(/^/gm, '     '));
  return result;
}

async function runScenarios(): Promise<ScenarioResult[]> {
  await using browser = await launchBrowser();
  const { urls, stopServers } = await startServers();
  try {
    return await pMap(scenarios, (scenario) => runScenario(scenario, browser, urls), {
      concurrency: CONCURRENT_SCENARIO_COUNT,
    });
  } finally {
    await stopServers();
  }
}

const results = await runScenarios();

console.log('\nContact sheets:');
const captures = results.flatMap((result) => result.captures);
for (const feature of new Set(scenarios.map((scenario) => scenario.feature))) {
  const sheetPaths = await writeContactSheets(feature, captures, options.outputDirectory);
  for (const sheetPath of sheetPaths) console.log(sheetPath);
}

const failedCount = results.filter((result) => result.errors.length > 0).length;
console.log(`\n${results.length - failedCount} passed, ${failedCount} failed`);
if (failedCount > 0) process.exitCode = 1;
