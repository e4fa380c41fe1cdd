import { create } from 'zustand/react';

const stores = [];

/** Replaces zustand's `create`, because module-level stores would outlive a test or a restart. */
export function createResettableStore(createState) {
  const store = create(createState);
  stores.push(store);
  return store;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
