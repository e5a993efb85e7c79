import { selectIsOnline } from '../store/device/deviceSlice';
import { useAppSelector } from './storeHooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
