import { planName } from '@/rules/policies/plan-directory';
import { listPolicies } from '@/services/policies/policy-list-service';
import type { Day, Policy } from '@/types/policy-types';
import type { Sort } from '@/types/query-types';
import { fromIsoDay, toIsoDay } from '@/utils/days';

const iso = (day: Day | null) => (day === null ? null : toIsoDay(day));

function describe({
  id,
  updatedAt,
  isHandEdited,
  isSample,
  contactId,
  contactName,
  notes,
  statedStatus,
  statedFup,
  fupDate,
  typed,
  clientId,
  familyId,
  ...policy
}: Policy) {
  const { dob, doc, fup, maturityDate } = policy;
  return {
    ...policy,
    ppt: policy.pptSource === 'unknown' ? null : policy.ppt,
    planName: planName(policy.planNo),
    client: clientId,
    family: familyId === null ? `client ${clientId}` : `family ${familyId}`,
    dob: iso(dob),
    doc: iso(doc),
    fup: iso(fup),
    maturityDate: iso(maturityDate),
  };
}

export async function inspectPolicies(
  { search = '', sort = 'name', ...bounds }: { search?: string; sort?: Sort },
  today: Day
) {
  const filter = Object.fromEntries(
    Object.entries(bounds)
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, typeof value === 'string' ? fromIsoDay(value) : value])
  );
  const { listing } = await listPolicies({ search, filter, sort }, today);
  return (await listing.read(0, listing.count)).map(describe);
}
