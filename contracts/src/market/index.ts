export * from './enquiries';
export * from './listings';
export * from './saleListings';
export * from './search';
