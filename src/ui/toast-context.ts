import { createContext } from 'react';

export interface Toast {
  id: number;
  kind: 'success' | 'failure' | 'notification';
  title: string;
  body?: string;
  onPress?: () => void;
  onDismiss: () => void;
}

export const VisibleToastsContext = createContext<readonly Toast[]>([]);
