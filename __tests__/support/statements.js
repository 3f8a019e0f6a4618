// Invented due lists and bills, as { titles, headings, rows, totals, footer }.
const NAMES = [
  'ASHA RAO',
  'VENKATESWARA SUBRAMANIAN MUKHOPADHYAY',
  "ARJUN LAKSHMI D'SOUZA SO-ASHA",
  'NANDINI YADAV(LA)',
  'SURESH M',
  'FARAH BHATTACHARYYA-LA',
  'K P NAIR',
  'DEEPA ANITA BHATTACHARYYA',
  'GURPREET KAUR HARBHAJAN SINGH AHLUWALIA CHAUHAN',
];
const two = (value) => String(value).padStart(2, '0');
const sum = (values) => values.reduce((total, value) => total + value, 0);
const rupees = (paise, hasCommas) =>
  (paise / 100).toLocaleString('en-IN', {
    minimumFractionDigits: 2,
    useGrouping: Boolean(hasCommas),
  });

const invent = (count, seed) =>
  Array.from({ length: count }, (_, index) => {
    const dice = (index + seed) * 7919;
    return {
      serial: String(index + 1),
      policyNo: String(300000000 + seed * 1000 + index),
      name: NAMES[dice % NAMES.length],
      doc: `${two(1 + (dice % 28))}/${two(1 + (dice % 12))}/20${15 + (dice % 9)}`,
      premium: [982_00, 39852_00, 1_25_000_00, 75_00, 4503_50][dice % 5],
      count: 1 + (dice % 3),
      flag: ['', '', 'ST', '', 'LP', 'FY', ''][dice % 7],
      mode: ['Mly', 'Qly', 'Hly', 'Yly'][dice % 4],
    };
  });

const titlesOf = (agent) => [
  'Branch Code: 07B',
  'Agent Name : SAMPLE AGENT',
  `Agent Code : ${agent}`,
];

exports.dueList = ({
  count = 20,
  seed = 1,
  month = '12/2026',
  agent = 'LIC0123407B',
  hasCommas,
} = {}) => {
  const money = (paise) => rupees(paise, hasCommas);
  const items = invent(count, seed);
  const [totalOf, commissionOf] = [
    (p) => p.premium * p.count,
    (p) => Math.floor(p.premium / 20) * p.count,
  ];
  const [premium, commission] = [sum(items.map(totalOf)), sum(items.map(commissionOf))];
  return {
    premium,
    commission,
    titles: [...titlesOf(agent), `Premium Due List For The Agent ${agent} For ${month}`],
    headings:
      'S.No|PolicyNo|Name of Assured|D.o.C|Pln/Tm|Mod|FUP|Flg|InstPrem|Due|GST|TotPrem|EstCom'.split(
        '|'
      ),
    // prettier-ignore
    rows: items.map((p) => [
      p.serial, p.policyNo, p.name, p.doc, '814/21', p.mode, '10/2026', p.flag,
      money(p.premium), String(p.count), '0.00', money(totalOf(p)), money(commissionOf(p)),
    ]),
    totals: [
      `Grand Total Premium : ${money(premium)} G S T : 0 Estimated Comn : ${money(commission)}`,
    ],
    footer: (page) => `( Page No : ${page} | 07B | ${agent} | 17000000000000 | Due Month ${month})`,
  };
};

exports.bill = ({ count = 20, seed = 1, month = '12/2026', batch = '2nd', hasCommas } = {}) => {
  const money = (paise) => rupees(paise, hasCommas);
  const items = invent(count, seed).map((p) => ({
    ...p,
    premium: p.flag === 'LP' ? -p.premium : p.premium,
  }));
  const commissionOf = (p) => Math.trunc(p.premium / 20);
  const [premium, commission] = [sum(items.map((p) => p.premium)), sum(items.map(commissionOf))];
  return {
    premium,
    commission,
    titles: [
      ...titlesOf('LIC0123407B'),
      `Summary of Premium and Commission of ${month}(${batch} batch) (see annexure-A for details)`,
      '2 Income Tax 0.00 138.00',
      `3 Net Payable 0.00 ${money(commission - 138_00)}`,
    ],
    headings: 'S.No|PH Name|PolicyNo|Pln/Tm|DueDt|Risk Date|CBO|Adj.Date|Premium|Commn.'.split('|'),
    // prettier-ignore
    rows: items.map((p) => [
      p.serial, p.name, p.policyNo, '736-15', `22/${month}`, p.doc, 'EPS1', `24/${month}`,
      money(p.premium), money(commissionOf(p)),
    ]),
    totals: [`Grand Total Premium : ${money(premium)} Commission : ${money(commission)}`],
  };
};

/** The same table with its columns in this order. */
exports.reordered = (table, order) => ({
  ...table,
  headings: order.map((at) => table.headings[at]),
  rows: table.rows.map((row) => order.map((at) => row[at])),
});

/** As a converter leaves it. */
exports.rowsOf = ({ titles, headings, rows, totals }) => [
  ...titles.map((title) => [title]),
  headings,
  ...rows,
  ...totals.map((total) => [total]),
];
