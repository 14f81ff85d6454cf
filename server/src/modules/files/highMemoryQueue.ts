import pLimit from 'p-limit';

/**
 * Runs a process's high-memory tasks one at a time, while the other uploads wait on disk. Decoding a large
 * PNG, WebP or progressive JPEG takes up to 500 MB, and importing the largest CSV file about 100 MB.
 */
export const runHighMemoryTask = pLimit(1);
