export type HapticKind = 'selection' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}
