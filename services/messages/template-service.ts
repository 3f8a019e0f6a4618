import { and, eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { messageTemplates } from '@/db/schema/templates';
import { templateProblem } from '@/rules/messages/templates';
import { BUNDLED_TEMPLATES } from '@/rules/messages/wording';
import type { MessageKind, Templates } from '@/types/message-types';
import type { Language } from '@/types/profile-types';
import { AgentError } from '@/utils/errors';

/** Every template: the agent's own where there is one, and otherwise the bundled one. */
export async function readTemplates(db: Db): Promise<Templates> {
  const templates = { en: { ...BUNDLED_TEMPLATES.en }, hi: { ...BUNDLED_TEMPLATES.hi } };
  for (const { language, kind, body } of await db.select().from(messageTemplates)) {
    templates[language][kind] = body;
  }
  return templates;
}

export const loadTemplates = () => readBook(readTemplates);

/** Saving the bundled wording resets the template, so that it follows the app's updates again. */
export async function saveTemplate(kind: MessageKind, language: Language, typed: string) {
  const problem = templateProblem(kind, typed);
  if (problem) throw new AgentError(problem);
  const body = typed.trim();
  await changeBook(async (db) => {
    await db
      .delete(messageTemplates)
      .where(and(eq(messageTemplates.kind, kind), eq(messageTemplates.language, language)));
    if (body !== BUNDLED_TEMPLATES[language][kind]) {
      await db.insert(messageTemplates).values({ kind, language, body });
    }
  });
}
