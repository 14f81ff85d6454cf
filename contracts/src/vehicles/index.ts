export * from './deadlines';
export * from './motHistory';
export * from './registration';
export * from './schemas';
export * from './ulez';
export * from './vehicleName';
