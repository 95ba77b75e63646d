export interface Haptics {
  /** Plays the light feedback of a key press or a changed selection. */
  playTick(): void;
}
