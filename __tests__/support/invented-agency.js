// An invented agency, lived month by month, and the due lists and bills that the insurer would print
// for it. It shares no code with the app. Used by Jest, the browser tests and the benchmark.
const { unparse } = require('papaparse');
const { seededRandom } = require('./invented-book');
const { layOut, print } = require('./printer');
const { bill, dueList, rowsOf } = require('./statements');

const GIVEN = 'ADITI BALAJI CHITRA FAISAL GOPAL HEMA JASLEEN LEELA OMKAR PADMA TARUN WASEEM'.split(
  ' '
);
const FAMILY = "BOSE D'COSTA FERNANDES GHOSH HEGDE KRISHNAN NAIK QURESHI SANDHU VARGHESE".split(
  ' '
);
/** Plan, the term that a due list prints, and the PPT. */
// prettier-ignore
const PLANS = [
  [14, 16, 16], [814, 12, 12], [915, 25, 25], [836, 16, 10], [936, 21, 15], [833, 13, 10], [820, 20, 15],
  [945, 70, 15], [149, 72, 20], [873, 20, 20],
];
const STEPS = { Yly: 12, Hly: 6, Qly: 3, Mly: 1 };
const MODES = ['Yly', 'Yly', 'Hly', 'Qly', 'Mly'];
const MONTHS_LISTED = 6;

// A month counts from January of year 0, and a day is the integer YYYYMMDD.
const lengthOf = (month) =>
  new Date(Date.UTC(Math.floor(month / 12), (month % 12) + 1, 0)).getUTCDate();
const dayOf = (month, date) =>
  Math.floor(month / 12) * 10000 + ((month % 12) + 1) * 100 + Math.min(date, lengthOf(month));
const printDay = (day) => String(day).replace(/(\d{4})(\d\d)(\d\d)/, '$3/$2/$1');
const printMonth = (month) => printDay(dayOf(month, 1)).slice(3);
const rupees = (paise) => (paise / 100).toFixed(2);
const sumOf = (rows, column) => rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0);

class Policy {
  constructor(policyNo, first, last, random) {
    const below = (limit) => Math.floor(random() * limit);
    const pick = (items) => items[below(items.length)];
    this.policyNo = policyNo;
    this.name = `${pick(GIVEN)} ${pick(GIVEN)[0]} ${pick(FAMILY)}${below(12) ? '' : '(LA)'}`;
    [this.planNo, this.term, this.ppt] = pick(PLANS);
    this.mode = pick(MODES);
    this.step = STEPS[this.mode];
    this.count = (this.ppt * 12) / this.step;
    this.premium = (250 + below(3000)) * this.step * 100;
    // Some are young and some near their end, where the rates and the flags change.
    const age = pick([below(48), below(this.ppt * 12), this.ppt * 12 - 6 + below(16)]);
    this.start = last - age;
    this.date = below(6) ? 1 + below(28) : 28 + below(4);
    this.date = dayOf(this.start, this.date) % 100;
    this.doc = this.dueDay(0);
    /** How many installments are paid. It begins the year up to date, or somewhat behind. */
    const behind = below(8) ? 0 : below(9);
    const fallen = Math.ceil((first - behind - this.start) / this.step);
    this.paid = this.start < first ? Math.min(Math.max(fallen, 1), this.count) : 0;
    this.diligence = pick([0.95, 0.95, 0.8, 0.8, 0.45, 0.08]);
    this.isListed = false;
    this.isCancelled = false;
  }

  dueMonth = (index) => this.start + index * this.step;
  dueDay = (index) => dayOf(this.dueMonth(index), this.date);
  yearOf = (index) => Math.floor((index * this.step) / 12) + 1;

  commission(index) {
    const year = this.yearOf(index);
    const rate = this.planNo === 873 ? 350 : year === 1 ? 2000 : year <= 3 ? 750 : 500;
    return Math.floor((this.premium * rate) / 10000);
  }

  /** Its row on a month's list, as it stands now. */
  listRow(month) {
    const fupMonth = this.dueMonth(this.paid);
    const isOwing = this.paid > 0 && this.paid < this.count && !this.isCancelled;
    if (!isOwing || fupMonth > month || fupMonth < month - MONTHS_LISTED) return [];
    const owed = [];
    for (let at = this.paid; at < this.count && this.dueMonth(at) <= month; at++) owed.push(at);
    const year = this.yearOf(this.paid);
    const ending = this.ppt === this.term ? 'MT' : 'LP';
    const flag =
      owed.at(-1) === this.count - 1 ? ending : year === 1 ? 'FY' : year <= 3 ? 'ST' : '';
    const commission = owed.reduce((sum, at) => sum + this.commission(at), 0);
    this.isListed = true;
    // prettier-ignore
    return [[
      this.policyNo, this.name, printDay(this.doc), `${this.planNo}/${this.term}`, this.mode, printMonth(fupMonth), flag,
      rupees(this.premium), String(owed.length), '0.00', rupees(this.premium * owed.length), rupees(commission),
    ]];
  }

  /** What its holder does in half a month, as the rows of that bill. */
  billRows(month, batch, random) {
    const isInHalf = this.date > 15 === (batch === 2);
    const isSold = this.paid === 0 && month === this.start && isInHalf;
    if (this.isCancelled || (this.paid === 0 && !isSold)) return [];
    const day = isSold ? this.doc : dayOf(month, batch * 15 - 14 + Math.floor(random() * 15));
    // prettier-ignore
    const rowOf = (index, sign) => [
      this.name, this.policyNo, `${this.planNo}-${this.ppt}`, printDay(this.dueDay(index)), printDay(this.doc), 'EPS1',
      printDay(day), rupees(sign * this.premium), rupees(sign * this.commission(index)),
    ];
    const hadJustPaid = this.hasJustPaid;
    this.hasJustPaid = false;
    if (hadJustPaid && random() < 0.1) {
      this.isCancelled = --this.paid === 0;
      return [rowOf(this.paid, -1)];
    }
    if (!isSold && random() > this.diligence * 0.6) return [];
    const rows = [];
    const until = isSold ? month : month + (random() < 0.1 ? 1 : 0);
    while (this.paid < this.count && this.dueMonth(this.paid) <= until) {
      rows.push(rowOf(this.paid++, 1));
      if (random() < 0.15) break;
    }
    this.hasJustPaid = rows.length > 0;
    return rows;
  }
}

const numbered = (rows) => rows.map((row, index) => [String(index + 1), ...row]);

function listFile(rows, month, agent) {
  const form = dueList({ count: 0, month: printMonth(month), agent });
  const [premium, commission] = [sumOf(rows, 10), sumOf(rows, 11)];
  const total = `Grand Total Premium : ${rupees(premium)} G S T : 0 Estimated Comn : ${rupees(commission)}`;
  const table = { ...form, rows: numbered(rows), totals: [total] };
  return { name: `Due-${dayOf(month, 1)}`, kind: 'dueList', month, commission, table };
}

function billFile(rows, month, batch, agent) {
  const [premium, commission] = [sumOf(rows, 7), sumOf(rows, 8)];
  const tax = Math.max(0, Math.floor(commission / 5000) * 100);
  const table = {
    headings: bill({ count: 0 }).headings,
    titles: [
      'Branch Code: 07B',
      `Agent Code : ${agent}`,
      `Summary of Premium and Commission of ${printMonth(month)}(${batch === 1 ? '1st' : '2nd'} batch)`,
      `2 Income Tax 0.00 ${rupees(tax)}`,
      `3 Net Payable 0.00 ${rupees(commission - tax)}`,
    ],
    rows: numbered(rows),
    totals: [`Grand Total Premium : ${rupees(premium)} Commission : ${rupees(commission)}`],
  };
  return {
    name: `Bill-${dayOf(month, batch * 15)}`,
    kind: 'commissionBill',
    month,
    commission,
    table,
  };
}

/**
 * `files` are a due list and two bills for each month up to `until`, in the order they were drawn.
 * With `isRedrawn`, the list is downloaded again after each bill. `truth` has each policy that was ever listed, by number, as it really stands at the end.
 */
function inventedAgency(options) {
  const { size, seed, until = '2026-12', months = 12, agent = 'LIC0123407B', isRedrawn } = options;
  const random = seededRandom(seed);
  const last = Number(until.slice(0, 4)) * 12 + Number(until.slice(5)) - 1;
  const first = last - months + 1;
  const policies = Array.from({ length: size }, (_, index) => {
    const policyNo = String(100_000_000 + ((seed * 7919 + index * 104_729) % 899_999_999));
    return new Policy(policyNo, first, last, random);
  });
  const files = [];
  for (let month = first; month <= last; month++) {
    const drawList = (suffix = '') => {
      const rows = policies.flatMap((policy) => policy.listRow(month));
      const file = listFile(rows, month, agent);
      files.push({ ...file, name: file.name + suffix });
    };
    drawList();
    for (const batch of [1, 2]) {
      const rows = policies.flatMap((policy) => policy.billRows(month, batch, random));
      files.push(billFile(rows, month, batch, agent));
      if (isRedrawn) drawList(`_${batch}`);
    }
  }
  const truth = Object.fromEntries(
    policies
      .filter(({ isListed }) => isListed)
      .map((policy) => {
        const { policyNo, name, paid, count, ppt, isCancelled } = policy;
        const fup = paid < count ? policy.dueDay(paid) : null;
        return [policyNo, { name, fup, ppt, isCancelled }];
      })
  );
  return { files, truth };
}

/** Files by name, as PDFs. `style` is the printer's. */
const asPdfs = (files, style = { rowsPerPage: 25 }) =>
  Object.fromEntries(
    files.map(({ name, table }) => [`${name}.pdf`, print(layOut(table, style), style)])
  );

/** The same as a converter leaves them, which is much quicker to read. */
const asCsvs = (files) =>
  Object.fromEntries(
    files.map(({ name, table }) => [`${name}.csv`, `${unparse(rowsOf(table))}\n`])
  );

module.exports = { inventedAgency, asPdfs, asCsvs, listFile, billFile };
