import { inspectMonths } from '@/scripts/inspect/months';
import { casesOf, freshBook, importFile } from '../support/book';

test.each(casesOf('books', 'months:'))(
  '$name',
  async ({ contents, today, range, expect: wanted }) => {
    await freshBook();
    await importFile(contents[0], today);
    expect(await inspectMonths(range, today)).toMatchObject(wanted.months);
  }
);
