// Small due lists and bills, written row by row. Shared by the Jest and the browser tests.
const { asCsvs, billFile, listFile } = require('./invented-agency');

const AGENT = 'LIC0123407B';
const monthOf = (text) => Number(text.slice(3)) * 12 + Number(text.slice(0, 2)) - 1;
const numberOf = (no) => String(200000000 + no);
const nameOf = (no) => `CLIENT ${String(no).padStart(2, '0')}`;

/** The policy that every row starts from: quarterly, from 10 March 2020. */
const PLAIN = { no: 1, doc: '10/03/2020', plan: 814, term: 21, mode: 'Qly', premium: 1000 };

/** A due list for `month` (12/2026). Each row needs its `fup`. */
exports.list = (month, rows, agent = AGENT) => {
  const cells = rows.map((row) => {
    const { no, doc, plan, term, mode, premium, fup, flag = '', due = 1 } = { ...PLAIN, ...row };
    const { commission = (premium * due) / 20, name = nameOf(no) } = row;
    // prettier-ignore
    return [numberOf(no), name, doc, `${plan}/${term}`, mode, fup, flag, premium, due, '0.00', premium * due, commission].map(String);
  });
  return listFile(cells, monthOf(month), agent);
};

/** A month's first or second bill. Each row needs its `due` and `paid` days. */
exports.bill = (month, batch, rows) => {
  const cells = rows.map((row) => {
    const { no, doc, plan, ppt = 21, premium, due, paid } = { ...PLAIN, ...row };
    return [
      nameOf(no),
      numberOf(no),
      `${plan}-${ppt}`,
      due,
      doc,
      'EPS1',
      paid,
      premium,
      premium / 20,
    ].map(String);
  });
  return billFile(cells, monthOf(month), batch, AGENT);
};

exports.without = (file, ...parts) => ({
  ...file,
  table: { ...file.table, ...Object.fromEntries(parts.map((part) => [part, []])) },
});

/** Files by name, as CSV, each under a name of its own. */
exports.named = (...files) =>
  asCsvs(files.map((file, at) => ({ ...file, name: `${file.name}-${at}` })));

/** The same policy as a register's row. */
exports.REGISTERED = { 'Plan No': 814, Term: 21, Mode: 'QLY', Premium: 1000, FUP: '10/09/2026' };
