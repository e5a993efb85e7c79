import { useEffect, useEffectEvent } from 'react';
import { selectIsForeground } from '../store/device/deviceSlice';
import {
  noticeShown,
  selectNextNotice,
  type QueuedNotice,
} from '../store/notices/noticesSlice';
import { useAppDispatch, useAppSelector } from './storeHooks';

/** Delivers each notice once, while the app is in the foreground. */
export function useNotices(onNotice: (notice: QueuedNotice) => void): void {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state =>
    selectIsForeground(state) ? selectNextNotice(state) : undefined,
  );
  const deliverNotice = useEffectEvent(onNotice);
  useEffect(() => {
    if (notice) {
      dispatch(noticeShown(notice.id));
      deliverNotice(notice);
    }
  }, [dispatch, notice]);
}
