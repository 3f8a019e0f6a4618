import { inspectPolicies } from '@/scripts/inspect/policies';
import { casesOf, freshBook, importFile } from '../support/book';

test.each(casesOf('books', 'list:'))(
  '$name',
  async ({ contents, today, query, expect: wanted }) => {
    await freshBook();
    await importFile(contents[0], today);
    expect(await inspectPolicies(query, today)).toMatchObject(wanted.policies);
  }
);
