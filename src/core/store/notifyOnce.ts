import type { Dispatch, StoreEnhancer } from '@reduxjs/toolkit';

/**
 * An edit is several actions: the change, its save and its solving. Listeners hear of it once, when it is whole.
 * Redux Toolkit's own batching would tell them after the event, which makes a text field lose its caret.
 */
export const notifyOnce: StoreEnhancer = createStore => (reducer, initialState) => {
  const store = createStore(reducer, initialState);
  const listeners = new Set<() => void>();
  let depth = 0;
  let told = store.getState();

  const dispatch: Dispatch<Parameters<typeof store.dispatch>[0]> = action => {
    depth++;
    try {
      return store.dispatch(action);
    } finally {
      depth--;
      tell();
    }
  };
  function tell() {
    if (depth > 0 || told === store.getState()) return;
    told = store.getState();
    for (const listener of [...listeners]) listener();
  }
  // A thunk that has waited dispatches past `dispatch`, straight to the store.
  store.subscribe(tell);

  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return { ...store, dispatch, subscribe };
};
