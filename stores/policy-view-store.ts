import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { PolicyView } from '@/types/query-types';
import { onPreferencesCleared, preferenceStorage } from './preferences';

const WHOLE_BOOK: PolicyView = { search: '', filter: {}, sort: 'name' };

/** The search, filter and sort of the Policies tab, which survive a restart. */
export const usePolicyView = create(
  persist(() => WHOLE_BOOK, { name: 'policy-view', storage: preferenceStorage<PolicyView>() })
);

export const changeView = (change: Partial<PolicyView>) => usePolicyView.setState(change);

onPreferencesCleared(() => changeView(WHOLE_BOOK));
