import { useStore } from 'zustand';

import { accountStore, type AccountState } from '@/lib/account/accountStore';

export function useAccountState<Selection>(selectState: (state: AccountState) => Selection): Selection {
  return useStore(accountStore, selectState);
}
