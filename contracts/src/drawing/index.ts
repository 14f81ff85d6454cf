export * from './buildVehicleSvg';
