import type { NationwideProvider } from './schemas';

/** Compiled into the server and the app, which must show these numbers offline. */
export const NATIONWIDE_RECOVERY_PROVIDERS: NationwideProvider[] = [
  { id: 'aa', kind: 'recovery', name: 'AA', phone: '03330 046 046', distanceMiles: null },
  { id: 'rac', kind: 'recovery', name: 'RAC', phone: '0333 2000 999', distanceMiles: null },
  { id: 'green-flag', kind: 'recovery', name: 'Green Flag', phone: '0800 400 600', distanceMiles: null },
];
