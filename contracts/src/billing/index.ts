export * from './catalogue';
export * from './entitlements';
export * from './schemas';
