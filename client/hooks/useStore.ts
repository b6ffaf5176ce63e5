import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from '@/store';
import { selectIsOnline } from '@/store/connection';
import type { RootState } from '@/store/rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
