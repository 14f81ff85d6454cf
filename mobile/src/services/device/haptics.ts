export interface Haptics {
  playSuccess(): void;
  playError(): void;
}
