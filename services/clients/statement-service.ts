import { needClient } from '@/db/client-table';
import type { Db } from '@/db/connection';
import { noEvidence, readEvidence, readStatements } from '@/db/evidence-table';
import { readProfile } from '@/db/profile-table';
import { sharePdf } from '@/device/printing';
import { familyFigures } from '@/rules/clients/family-figures';
import { statementOf } from '@/rules/clients/statement';
import { languageFor } from '@/rules/messages/languages';
import { cleanName } from '@/rules/messages/names';
import { signatureOf } from '@/rules/messages/signature';
import { voiceOf } from '@/rules/messages/voice';
import type { Day, DayRange, Policy } from '@/types/policy-types';
import { toIsoDay } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { sendFile } from '../messages/send-service';
import { readTemplates } from '../messages/template-service';
import { readFamilyPolicies } from './client-page-service';
import { statementDocument } from './statement-document';

export interface StatementChoice {
  /** Who it goes to. */
  clientId: number;
  /** Whose policies it lists, of that client's family. */
  memberIds: number[];
  year: DayRange;
}

async function writeStatement(db: Db, { clientId, memberIds, year }: StatementChoice, today: Day) {
  const client = await needClient(db, clientId);
  const profile = await readProfile(db);
  const policies = (await readFamilyPolicies(db, clientId, today))
    .filter((policy) => memberIds.includes(policy.clientId))
    .sort((a, b) => memberIds.indexOf(a.clientId) - memberIds.indexOf(b.clientId) || a.doc - b.doc);
  if (policies.length === 0) throw new AgentError('Tick at least one person.');
  const numbers = policies.map(({ policyNo }) => Number(policyNo));
  const evidence = await readEvidence(db, numbers, await readStatements(db));
  const evidenceOf = ({ policyNo }: Policy) => evidence.get(Number(policyNo)) ?? noEvidence();
  const content = {
    name: cleanName(client.name),
    statement: statementOf(policies, year, today, evidenceOf),
    figures: familyFigures(policies, today, profile.leadDays),
    signature: signatureOf(profile),
    hasSample: policies.some(({ isSample }) => isSample),
    year,
    today,
  };
  return statementDocument(content, voiceOf(languageFor(client, profile), await readTemplates(db)));
}

/** Records the statement and hands it to the share sheet. Null when the agent backed out. */
export function shareStatement(choice: StatementChoice, today: Day) {
  let document: string;
  return sendFile(
    'PDF',
    () => sharePdf(`family-statement-${toIsoDay(today)}`, document),
    async (db) => {
      document = await writeStatement(db, choice, today);
      return [{ clientId: choice.clientId, policyNo: null, event: 'Statement', eventDate: today }];
    }
  );
}
