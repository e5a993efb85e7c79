import { createContext, useContext } from 'react';

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  title: string;
  message?: string;
}

type ShowToast = (toast: ToastContent) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a ToastContext provider.');
  }
  return showToast;
}
