import { canMessage, wordMessage } from '@/rules/messages/messages';
import { loadTemplates } from '@/services/messages/template-service';
import { listPolicies } from '@/services/policies/policy-list-service';
import { loadProfile } from '@/services/settings/profile-service';
import { LANGUAGES } from '@/types/language-types';
import type { Day } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';

/** Each row with the text that its policy's share quote opens with, or null where it has none. */
export async function withMessages<Row extends { policyNo: string }>(
  rows: Row[],
  code: string,
  today: Day
) {
  const language = LANGUAGES.find((known) => known === code);
  if (!language) throw new AgentError(`--messages needs one of ${LANGUAGES.join(', ')}.`);
  const profile = { ...(await loadProfile()), language, acceptedLanguages: [language] };
  const context = { profile, templates: await loadTemplates(), today };
  const { listing } = await listPolicies({ search: '', filter: {}, sort: 'name' }, today);
  const policies = await listing.read(0, listing.count);
  const messages = new Map(
    policies
      .filter((policy) => canMessage('Due', policy, today))
      .map((policy) => [policy.policyNo, wordMessage({ kind: 'Due', policy }, context).text])
  );
  return rows.map((row) => ({ ...row, message: messages.get(row.policyNo) ?? null }));
}
