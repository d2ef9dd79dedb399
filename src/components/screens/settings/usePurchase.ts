import { useState } from 'react';
import { purchase } from '../../../core/store/actions/account';
import { useAppDispatch } from '../shared/hooks';

export function usePurchase() {
  const dispatch = useAppDispatch();
  const [state, setState] = useState({ busy: false, refusal: null as string | null });
  const start = async (way: 'buy' | 'restore') => {
    setState({ busy: true, refusal: null });
    setState({ busy: false, refusal: await dispatch(purchase(way)) });
  };
  return { ...state, start };
}
