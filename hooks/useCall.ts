import { callClient } from '@/services/due/outcome-service';
import type { Party } from '@/types/activity-types';
import { useAction } from './useAction';

/** Dials a client and records the call. The app then asks how it went, on whichever screen. */
export const useCall = () =>
  useAction(({ clientId, policyNo }: Party) => callClient({ clientId, policyNo }), 'toast').run;
