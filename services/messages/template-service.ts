import { and, eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { readProfile, writeProfile } from '@/db/profile-table';
import { messageTemplates } from '@/db/schema/templates';
import { templateProblem } from '@/rules/messages/templates';
import { bundledWording } from '@/rules/messages/wordings';
import type { Phrase } from '@/rules/messages/wordings/en';
import type { Language } from '@/types/language-types';
import type { Templates } from '@/types/message-types';
import { AgentError } from '@/utils/errors';

const LONGEST_HOW_TO_PAY = 300;

/** The agent's own wording. `voiceOf` lays it over the bundled one. */
export async function readTemplates(db: Db): Promise<Templates> {
  const templates: Templates = {};
  for (const { language, kind, body } of await db.select().from(messageTemplates)) {
    (templates[language] ??= {})[kind] = body;
  }
  return templates;
}

export const loadTemplates = () => readBook(readTemplates);

/** Saving the bundled wording resets the phrase, so that it follows the app's updates again. */
export async function saveTemplate(kind: Phrase, language: Language, typed: string) {
  const problem = templateProblem(kind, typed);
  if (problem) throw new AgentError(problem);
  const body = typed.trim();
  await changeBook(async (db) => {
    await db
      .delete(messageTemplates)
      .where(and(eq(messageTemplates.kind, kind), eq(messageTemplates.language, language)));
    if (body !== bundledWording(language)[kind]) {
      await db.insert(messageTemplates).values({ kind, language, body });
    }
  });
}

/** Records that the agent has read a language's wording, so that it can go to clients. */
export const acceptLanguage = (language: Language) =>
  changeBook(async (db) => {
    const { acceptedLanguages } = await readProfile(db);
    await writeProfile(db, { acceptedLanguages: [...new Set([...acceptedLanguages, language])] });
  });

/** An empty line is left out of messages. */
export async function saveHowToPay(typed: string) {
  const howToPay = typed.trim();
  if (howToPay.length > LONGEST_HOW_TO_PAY) {
    throw new AgentError(`Use at most ${LONGEST_HOW_TO_PAY} characters.`);
  }
  await changeBook((db) => writeProfile(db, { howToPay }));
}
