import { create } from 'zustand';
import type { ThanksSubject } from '@/services/due/due-notice-service';

/** The payment whose thank-you is open. It outlives the row that was marked paid. */
export const useThanks = create<{ payment: ThanksSubject | null }>(() => ({ payment: null }));

export const offerThanks = ({ policyId, fupBefore }: ThanksSubject) =>
  useThanks.setState({ payment: { policyId, fupBefore } });

export const closeThanks = () => useThanks.setState({ payment: null });
