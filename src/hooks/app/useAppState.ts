import { useStore } from 'zustand';

import { useStores } from '@/context/StoresContext';
import type { AppState } from '@/types/appState';

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useStores().appState, selectValue);
}
