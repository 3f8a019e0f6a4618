import { wordNotice } from '@/rules/messages/due-notice';
import { BUNDLED_TEMPLATES } from '@/rules/messages/wording';
import { loadDueNotice } from '@/services/due/due-notice-service';
import { listDues } from '@/services/due/due-service';
import { saveProfile } from '@/services/settings/profile-service';
import { allPolicies, csvOf, freshBook, importFile, TODAY } from '../support/book';

export const AGENT = { name: 'Sample Agent', signature: '90000 00000', language: 'en' };
export const CONTEXT = { profile: AGENT, templates: BUNDLED_TEMPLATES, today: TODAY };
export const ALONE = { language: 'en', familyIds: [] };
export const ALL = { search: '', segment: 'All' };

/** Columns for a policy in its eighth year whose FUP, written dd/mm/yyyy, is also a due date. */
export const dueOn = (FUP, more) => ({
  FUP,
  DOC: FUP.replace(/\d{4}$/, (year) => year - 7),
  ...more,
});

/** A fresh book of these rows. Returns its policies in the order of the rows. */
export async function bookOf(rows) {
  await freshBook();
  await saveProfile(AGENT);
  await importFile(csvOf(rows));
  return (await allPolicies()).sort((a, b) => a.policyNo - b.policyNo);
}

export const dues = (view, today = TODAY) => listDues({ ...ALL, ...view }, today, 15);

export const quoteOf = async ({ id }, choice = ALONE) =>
  wordNotice(await loadDueNotice(id, TODAY), choice);
