import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Scenario } from './scenario';

export interface FeatureScenario extends Scenario {
  /** The scenario's file name, without its extension. */
  feature: string;
  /** `<feature>/<name>` */
  id: string;
}

/** Loads each scenario whose ID contains one of `filters`, or every scenario when there is no filter. */
export async function loadScenarios(filters: string[]): Promise<FeatureScenario[]> {
  const fileNames = await readdir(path.join(import.meta.dirname, 'scenarios'));
  const scenarios = (await Promise.all(fileNames.map(loadScenarioFile))).flat();
  if (filters.length === 0) return scenarios;

  const matches = scenarios.filter(({ id }) => filters.some((filter) => id.includes(filter)));
  if (matches.length === 0) throw new Error(`No scenario matches: filters=${filters.join(',')}`);
  return matches;
}

async function loadScenarioFile(fileName: string): Promise<FeatureScenario[]> {
  const feature = path.parse(fileName).name;
  const { scenarios } = (await import(`./scenarios/${fileName}`)) as { scenarios: Scenario[] };
  return scenarios.map((scenario) => ({ ...scenario, feature, id: `${feature}/${scenario.name}` }));
}
