import { unparse } from 'papaparse';
import { csvOf } from '../support/csv';
import { bill, dueList, rowsOf } from '../support/statements';
import { readFile } from '../support/tables';

const DECEMBER = 2026 * 12 + 11;
const csv = (...tables) => `${unparse(tables.flatMap(rowsOf), { newline: '\n' })}\n`;
const LIST = dueList({ count: 6, hasCommas: true });
const BILL = bill({ count: 8 });

test('a due list gives its agency, month, totals and own columns', async () => {
  const { table, rows } = await readFile(csv(LIST));
  const { premium, commission } = LIST;
  expect(table).toMatchObject({
    kind: 'dueList',
    statement: {
      agentCode: 'LIC0123407B',
      branch: '07B',
      month: DECEMBER,
      isWhole: true,
      premium,
      commission,
    },
  });
  expect(rows.map(({ listed }) => [listed.flag ?? '', String(listed.dueCount)])).toEqual(
    LIST.rows.map((row) => [row[7], row[9]])
  );
});

test.each([
  'PREMIUM DUE LIST FOR DECEMBER 2026',
  'Premium Due List - Dec-26',
  'Premium due list for the month of 12-2026',
  'Premium Due List, Due Month : 2026-12',
])('“%s” names its month', async (title) => {
  expect((await readFile(csv({ ...LIST, titles: [title] }))).table.statement.month).toBe(DECEMBER);
});

test.each([
  ['no title', { titles: [] }, 0],
  ['no total', { totals: [] }, 0],
  ['a row lost', { rows: LIST.rows.slice(0, -1) }, 1],
  ['a damaged number', { rows: LIST.rows.with(0, LIST.rows[0].with(1, '3.00E+08')) }, 0],
])('a converted list with %s is read, but is not whole', async (_, change, remarks) => {
  const { table } = await readFile(csv({ ...LIST, ...change }));
  expect(table).toMatchObject({ kind: 'dueList', statement: { isWhole: false } });
  expect(table.remarks).toHaveLength(remarks);
});

test('a bill gives its batch, tax and net, and a signed receipt for each row', async () => {
  const { table } = await readFile(csv(BILL));
  expect(table.statement).toMatchObject({
    month: DECEMBER,
    batch: 2,
    isWhole: true,
    tax: 138_00,
    net: BILL.commission - 138_00,
  });
  expect(table.receipts[0]).toMatchObject({
    planNo: 736,
    ppt: 15,
    dueDate: 20261222,
    paidOn: 20261224,
  });
  expect(table.receipts.map(({ premium }) => premium / 100)).toEqual(
    BILL.rows.map((row) => Number(row[8]))
  );
});

test.each(['-3,450.00', '(3450.00)', '3450.00-', '(-) 3450', '−3450'])(
  '%s is a reversal',
  async (premium) => {
    const { table } = await readFile(
      csv({ ...BILL, rows: [BILL.rows[0].with(8, premium)], totals: [] })
    );
    expect(table.receipts).toMatchObject([{ premium: -3450_00 }]);
  }
);

test('a bill’s bad row is rejected, with none of its cells offered as a policy’s', async () => {
  const { rejected, table } = await readFile(
    csv({ ...BILL, rows: BILL.rows.with(1, BILL.rows[1].with(7, 'soon')) })
  );
  expect(rejected).toMatchObject([
    { reason: expect.stringMatching(/Adj\. date “soon”/), cells: { planNo: '' } },
  ]);
  expect(table.receipts).toHaveLength(7);
});

test('statements pasted one below another are told apart, with or without totals', async () => {
  const tables = [
    { ...dueList({ month: '11/2026' }), totals: [] },
    LIST,
    BILL,
    bill({ batch: '1st' }),
  ];
  const read = await readFile(csv(...tables));
  expect(read.tables.map(({ kind, statement: s }) => [kind, s.month, s.batch, s.isWhole])).toEqual([
    ['dueList', DECEMBER - 1, null, false],
    ['dueList', DECEMBER, null, true],
    ['commissionBill', DECEMBER, 2, true],
    ['commissionBill', DECEMBER, 1, true],
  ]);
});

test('a bill pasted below a register is not read as policies', async () => {
  const read = await readFile(csvOf([{ DOC: '20/03/2020' }]) + csv({ ...BILL, titles: [] }));
  expect(read.policies).toHaveLength(1);
  expect(read.rejected).toHaveLength(8);
});

test('a register with its own Due, Commission and Due Date columns is a register', async () => {
  const { table } = await readFile(
    csvOf([{ Due: '9000', Commission: '450', 'Due Date': '10/03/2027', 'Total Premium': '1' }])
  );
  expect(table.kind).toBe('policies');
});
