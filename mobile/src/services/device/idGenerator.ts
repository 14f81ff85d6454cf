export interface IdGenerator {
  /** Returns a random version 4 UUID. */
  generateId(): string;
}
