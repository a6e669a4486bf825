import { createContext, use } from 'react';

export type HapticKind = 'success' | 'warning' | 'error' | 'selection';
export type PlayHaptic = (kind: HapticKind) => void;

export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return use(HapticsContext);
}
