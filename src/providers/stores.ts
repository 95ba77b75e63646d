import { type ExtractState, useStore } from 'zustand';
import type { Stores } from '../store/Stores';
import { createRequiredContext } from './createRequiredContext';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

/** Subscribes to the part of a store that `selector` returns. */
export function useStoreState<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useStores()[name], selector);
}

type Actions<State> = {
  [Key in keyof State as State[Key] extends CallableFunction ? Key : never]: State[Key];
};

/** Returns the actions of a store without subscribing to its state. */
export function useStoreActions<Name extends keyof Stores>(
  name: Name,
): Actions<ExtractState<Stores[Name]>> {
  return useStores()[name].getInitialState() as ExtractState<Stores[Name]>;
}
