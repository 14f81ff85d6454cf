import { FuelEconomyScreen } from './FuelEconomyScreen';
import { FuelEntryFormScreen } from './FuelEntryFormScreen';

export const fuelScreens = { FuelEconomy: FuelEconomyScreen, FuelEntryForm: FuelEntryFormScreen };
