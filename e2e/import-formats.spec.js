const { dueList } = require('../__tests__/support/statements');
const { test, expect, csvOf, fixture } = require('./support/app');

test('a list reprinted by the browser, and a workbook, are read with the network off', async ({
  app,
  page,
  context,
}) => {
  const { titles, headings, rows, totals } = dueList({ count: 60, hasCommas: true });
  const cells = (row, tag) => `<tr>${row.map((cell) => `<${tag}>${cell}`).join('')}`;
  const printer = await context.newPage();
  await printer.setContent(
    `<body style="font: 10px serif">${titles.join('<br>')}<table border style="font: inherit; width: 100%">
    <thead>${cells(headings, 'th')}</thead>${rows.map((row) => cells(row, 'td')).join('')}</table>${totals}`
  );
  const reprinted = await printer.pdf({ format: 'A4' });
  await printer.close();

  await app.start();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.importFile(reprinted, 'list.pdf');
  await app.importFile(fixture('portal/book.xlsx'), 'book.xlsx');
  await expect(app.text(/74 policies/)).toBeVisible();
  await app.search('harbhajan');
  await expect(app.text('GURPREET KAUR HARBHAJAN SINGH AHLUWALIA CHAUHAN').first()).toBeVisible();
});

test('columns that match no field can be kept as details, shown and exported', async ({ app }) => {
  await app.start();
  await app.chooseImport(
    csvOf([
      { DOC: '20/03/2020', FUP: '03/2027', Nominee: 'Ravi Rao', Address: '12 MG Road', Ref: 'A7' },
    ])
  );
  await app.button('Keep 3 other columns as details').scrollIntoViewIfNeeded();
  await app.audit('import-columns');
  await app.tap('Keep 3 other columns as details');
  await app.tap('Ref: A detail');
  await app.audit('import-column-choice');
  await app.role('radio', 'Not read').click();
  await expect(app.button('Ref: Not recognised')).toBeVisible();
  await app.tap('Confirm import');
  await app.tap('Done');

  await app.tap('Import and export');
  expect(String(await app.download(/^Export/))).toMatch(
    /Status today,Nominee,Address\r\n.*Ravi Rao,12 MG Road/
  );
  await app.text('Client 01').click();
  await expect(app.text('Ravi Rao')).toBeVisible();
});
