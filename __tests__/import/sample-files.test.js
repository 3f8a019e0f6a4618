import { inspectPolicies } from '@/scripts/inspect/policies';
import { casesOf, dump, freshBook, importFile } from '../support/book';

/** The cases write a pattern as a string that starts with ~. */
const withPatterns = (value) =>
  JSON.parse(JSON.stringify(value), (_, part) =>
    typeof part === 'string' && part.startsWith('~')
      ? expect.stringMatching(new RegExp(part.slice(1), 'i'))
      : part
  );

const cases = casesOf('imports');

test.each(cases.filter((found) => found.expect))(
  '$name imports, and again without a change',
  async ({ contents, today, expect: wanted }) => {
    await freshBook();
    const imports = [];
    for (const content of contents) {
      const { accepted, duplicates, rejected } = await importFile(content, today);
      const counts = Object.entries(accepted).map(([outcome, rows]) => [outcome, rows.length]);
      imports.push({ ...Object.fromEntries(counts), duplicates: duplicates.length, rejected });
    }
    const policies = await inspectPolicies({}, today);
    expect({ imports, policies }).toMatchObject(withPatterns(wanted));

    await importFile(contents.at(-1), today);
    expect(await inspectPolicies({}, today)).toEqual(
      policies.map((policy) => ({ ...policy, changeFlag: 'None' }))
    );
  }
);

test.each(cases.filter((found) => found.refuse))(
  '$name is refused with the book untouched',
  async ({ contents, refuse }) => {
    const book = await freshBook();
    await importFile(cases[0].contents[0]);
    const before = dump(book);
    await expect(importFile(contents[0])).rejects.toThrow(new RegExp(refuse, 'i'));
    expect(dump(book)).toEqual(before);
  }
);
