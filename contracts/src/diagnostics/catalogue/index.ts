import { AIR_AND_FUEL_FAULTS } from './airAndFuel';
import { ELECTRICAL_FAULTS } from './electrical';
import { EMISSIONS_FAULTS } from './emissions';
import { ENGINE_FAULTS } from './engine';
import { TRANSMISSION_FAULTS } from './transmission';

export const FAULT_CODE_GROUPS = [
  ...AIR_AND_FUEL_FAULTS,
  ...ELECTRICAL_FAULTS,
  ...EMISSIONS_FAULTS,
  ...ENGINE_FAULTS,
  ...TRANSMISSION_FAULTS,
];
