import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useNotices } from '../../hooks/useNotices';
import { useIsMotionReduced } from '../ui/useIsMotionReduced';
import { ToastCard } from './ToastCard';
import { ToastContext, type ToastContent } from './ToastContext';

const VISIBLE_MS = { success: 2000, info: 7000, error: 7000 };
const SLIDE_MS = 180;
/** Clears the floating button and a screen's footer. */
const BOTTOM_OFFSET = 84;

const config: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  success: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

interface Props {
  children: ReactNode;
}

/** Shows toasts one at a time: the library replaces the visible one, which would hide a conflict. */
export function ToastProvider({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [queue, setQueue] = useState<ToastContent[]>([]);
  const currentToast = queue[0];
  const showToast = useCallback((toast: ToastContent) => {
    setQueue(toasts => [
      ...toasts.filter(({ kind }) => kind !== 'success'),
      toast,
    ]);
  }, []);

  useNotices(showToast);
  useEffect(() => {
    if (currentToast !== undefined) {
      Toast.show({
        props: currentToast,
        visibilityTime: VISIBLE_MS[currentToast.kind],
        onHide: () =>
          setQueue(toasts => toasts.filter(toast => toast !== currentToast)),
      });
    }
  }, [currentToast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <Toast
        config={config}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
        swipeable={false}
        animationConfig={{
          type: 'timing',
          duration: isMotionReduced ? 0 : SLIDE_MS,
        }}
      />
    </ToastContext>
  );
}
