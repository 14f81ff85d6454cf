import { fileURLToPath } from 'node:url';

// Resolved from src/ when run as source and from dist/ when bundled, so this file must stay directly in src/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../templates', import.meta.url));
export const BUNDLED_DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
