import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
