import { GUARDED_FIELDS, type PolicyFacts, type TypedFields } from '@/types/policy-types';

type Guarded = Partial<PolicyFacts> & { typed?: TypedFields | null };

/**
 * Which of a policy's fields are the agent's after an edit. Only a field that changes becomes so. A
 * status or PPT that is cleared goes back to following the files.
 */
export function typedAfter(before: Guarded, change: Partial<PolicyFacts>): TypedFields | null {
  const typed = { ...before.typed };
  // The form starts with the client paying, which is no choice of the agent's.
  const was: Guarded = { paidBy: 'self', ...before };
  for (const field of GUARDED_FIELDS) {
    if (!(field in change)) continue;
    if (field === 'ppt' ? change.pptSource !== 'agent' : change[field] === null)
      delete typed[field];
    else if (change[field] !== was[field] || (field === 'ppt' && before.pptSource !== 'agent')) {
      typed[field] = null;
    }
  }
  return Object.keys(typed).length > 0 ? typed : null;
}
