import { useSyncExternalStore } from "react";

/** A value that both components and plain functions read. */
export type Store<Value> = {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
};

export function createStore<Value>(initialValue: Value): Store<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
