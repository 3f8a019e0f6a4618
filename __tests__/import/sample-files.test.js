import { inspectImport } from '@/scripts/inspect/imports';
import { inspectMonths } from '@/scripts/inspect/months';
import { inspectPolicies } from '@/scripts/inspect/policies';
import { casesOf, dump, freshBook, importFile, importFiles } from '../support/book';

/** The cases write a pattern as a string that starts with ~. */
const withPatterns = (value) =>
  JSON.parse(JSON.stringify(value), (_, part) =>
    typeof part === 'string' && part.startsWith('~')
      ? expect.stringMatching(new RegExp(part.slice(1), 'i'))
      : part
  );

const cases = [...casesOf('imports'), ...casesOf('portal')];

test.each(cases.filter((found) => found.expect))(
  '$name imports, and again without a change',
  async ({ files, contents, today, query, range, expect: wanted }) => {
    const book = await freshBook();
    const sync = (index) => importFiles({ [files[index]]: contents[index] }, today);
    const imports = [];
    for (const index of files.keys()) imports.push(inspectImport(await sync(index)));
    expect({
      imports,
      policies: await inspectPolicies(query, today),
      months: range.from && (await inspectMonths(range, today)),
    }).toMatchObject(withPatterns(wanted));

    const { profile, ...before } = dump(book);
    await sync(files.length - 1);
    expect(dump(book)).toMatchObject(before);
  },
  30_000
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
