export interface WakeLock {
  /** Keeps the screen on. Returns the function that releases the lock. */
  acquireLock(): () => void;
}
