import {
  importSettingsSchema,
  type ImportOptions,
  type ImportQuestion,
  type ImportSettingName,
  type ImportSettings,
} from '@tickover/contracts/imports';

import { detectSettings, listVehicleNames } from './detectSettings';
import { shortenCell, type MappedTable } from './table/table';

const SETTING_NAMES = importSettingsSchema.keyof().options;
const MAX_VEHICLE_NAMES = 100;

function listChoices(table: MappedTable, name: ImportSettingName): string[] {
  if (name === 'vehicleName') return listVehicleNames(table).slice(0, MAX_VEHICLE_NAMES);
  return importSettingsSchema.shape[name].options;
}

/** Applies the user's `options` over what the file shows. */
export function resolveSettings(
  table: MappedTable,
  options: ImportOptions,
): { settings: ImportSettings; questions: ImportQuestion[] } {
  const detections = detectSettings(table, options.columns?.includes('cost') ?? false);
  const settings = importSettingsSchema.parse(
    Object.fromEntries(SETTING_NAMES.map((name) => [name, options[name] ?? detections[name].value])),
  );

  const questions = SETTING_NAMES.filter((name) => detections[name].status !== 'unused').map((name) => {
    const { status, example = '' } = detections[name];
    const isAmbiguous = status === 'ambiguous';
    return {
      name,
      choices: listChoices(table, name),
      value: settings[name],
      isAmbiguous,
      needsAnswer: isAmbiguous && options[name] === undefined,
      example: shortenCell(example),
    };
  });
  return { settings, questions };
}
