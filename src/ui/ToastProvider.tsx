import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { VisibleToastsContext, type Toast } from './toast-context';
import { ToastViewport } from './ToastViewport';

const DURATIONS_MS: Record<Toast['kind'], number> = {
  success: 3500,
  failure: 6000,
  notification: 8000,
};

type ToastContent = Omit<Toast, 'id' | 'onDismiss'>;

interface ToastActions {
  showSuccess: (message: string) => void;
  showFailure: (message: string) => void;
  showNotification: (notification: Omit<ToastContent, 'kind'>) => void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);

/** Holds one toast until it times out, is dismissed or is replaced. */
function useToastSlot(): [Toast | null, (content: ToastContent) => void] {
  const [toast, setToast] = useState<Toast | null>(null);
  const nextIdRef = useRef(0);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.body].filter(Boolean).join('. '),
    );
    const timer = setTimeout(toast.onDismiss, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback((content: ToastContent) => {
    setToast({ ...content, id: nextIdRef.current++, onDismiss: () => setToast(null) });
  }, []);

  return [toast, showToast];
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // Separate slots, so that the result of an action never displaces an incoming request.
  const [notification, setNotification] = useToastSlot();
  const [result, setResult] = useToastSlot();

  const toasts = useMemo(
    () => [notification, result].filter((toast) => toast !== null),
    [notification, result],
  );
  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (title) => setResult({ kind: 'success', title }),
      showFailure: (title) => setResult({ kind: 'failure', title }),
      showNotification: (content) => setNotification({ ...content, kind: 'notification' }),
    }),
    [setNotification, setResult],
  );

  return (
    <ToastActionsContext value={actions}>
      <VisibleToastsContext value={toasts}>
        <ToastViewport />
        {children}
      </VisibleToastsContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = use(ToastActionsContext);
  if (!actions) throw new Error('useToast requires a ToastProvider ancestor');
  return actions;
}
