import { eachPaid } from '@/rules/policies/installments';
import { LAST_DAY } from '@/utils/days';

export function paidInstallments(policy, until = LAST_DAY) {
  const found = [];
  eachPaid(policy, policy.doc, until, (date, policyYear) => found.push({ date, policyYear }));
  return found;
}
