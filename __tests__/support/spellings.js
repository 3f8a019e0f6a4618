import { differenceInCalendarDays, format } from 'date-fns';
import fc from 'fast-check';
import { unparse } from 'papaparse';
import { defaultPpt } from '@/rules/policies/plan-directory';
import { toDate } from '@/utils/days';
import { zipOf } from './tables';

const HEADINGS = {
  policyNo: ['Policy No', 'PolicyNo', 'POLICY_NUMBER', 'Policy No.', 'Pol. No'],
  holderName: ['Holder Name', 'Name of Assured', 'Life Assured', 'NAME'],
  dob: ['DOB', 'D.O.B.', 'Date of Birth'],
  phone: ['Phone', 'Mobile No.', 'Contact Number'],
  email: ['Email', 'E-mail ID'],
  planNo: ['Plan No', 'Plan', 'Pln/Tm'],
  term: ['Term', 'Policy Term (Years)'],
  ppt: ['PPT', 'Premium Paying Term'],
  mode: ['Mode', 'Mod', 'Payment Mode'],
  sumAssured: ['Sum Assured', 'Sum Ass.', 'S.A. (Rs.)'],
  installmentPremium: ['Premium', 'InstPrem', 'Instalment Premium (₹)'],
  doc: ['DOC', 'D.o.C', 'Date of Commencement (DOC)'],
  fup: ['FUP', 'F.U.P.', 'First Unpaid Premium'],
  maturityDate: ['Maturity Date', 'Date of Maturity'],
  statedStatus: ['Status', 'Policy Status'],
  extra: ['TotPrem', 'Remarks', 'Total Premium'],
};

const MODES = {
  YLY: ['Yly', 'Y', 'Yearly', 'Annual'],
  HLY: ['Hly', 'H', 'Half-yearly', 'HALF YEARLY'],
  QLY: ['Qly', 'q', 'Quarterly'],
  MLY: ['Mly', 'M', 'Monthly'],
  SGL: ['Sgl', 'SSP', 'Single'],
  LTD: ['Ltd', 'Limited'],
};

const DAY_PATTERNS = [
  'dd/MM/yyyy',
  'd-M-yyyy',
  'dd.MM.yy',
  'yyyy-MM-dd',
  "yyyy-MM-dd'T00:00:00'",
  'yyyy-MM-dd 00:00:00',
  'dd-MMM-yy',
  'd MMMM yyyy',
  'MMM d, yyyy',
  'dd/MM/yyyy h:mm a',
  'serial',
];
const MONTH_PATTERNS = ['MM/yyyy', 'MMM-yy', 'MMMM yyyy', 'yyyy-MM', 'M-yyyy', 'yyyyMM'];

const COLLECTORS = { self: [''], bank: ['NACH', 'ECS', 'e-NACH'], salary: ['SSS'] };

function spellMode({ mode, paidBy }, pick) {
  const [interval, collector] = [pick(MODES[mode]), pick(COLLECTORS[paidBy])];
  if (!collector) return interval;
  const alone = mode === 'MLY' ? [collector] : [];
  return pick([`${interval} ${collector}`, `${collector} (${interval})`, ...alone]);
}

function spellPolicy(policy, pick, delimiter) {
  const day = (value, patterns = DAY_PATTERNS) => {
    if (value === null) return '';
    const pattern = pick(patterns);
    return pattern === 'serial'
      ? differenceInCalendarDays(toDate(value), new Date(1899, 11, 30))
      : format(toDate(value), pattern);
  };
  const amount = (paise) => {
    if (paise === null) return pick(['', '-', 'NA']);
    const grouped = (locale) =>
      (paise / 100).toLocaleString(locale, { minimumFractionDigits: paise % 100 ? 2 : 0 });
    const decimalComma = delimiter === ';' ? [(paise / 100).toFixed(2).replace('.', ',')] : [];
    return pick([
      paise / 100,
      grouped('en-IN'),
      grouped('en-US'),
      `₹ ${grouped('en-IN')}`,
      `Rs. ${grouped('en-IN')}/-`,
      `INR${paise / 100}`,
      ...decimalComma,
    ]);
  };
  const { policyNo, planNo, term, ppt, mode, phone } = policy;
  const isOneCell = pick([true, false]);
  return {
    ...policy,
    policyNo: pick([
      policyNo,
      policyNo.replace(/(...)(...)/, '$1 $2 '),
      policyNo.replace(/(....)/, '$1-'),
      `'${policyNo}`,
      `="${policyNo}"`,
    ]),
    dob: day(policy.dob),
    phone:
      phone &&
      pick(['', '+91-', '091', '0', '91 ']) +
        phone.slice(3).replace(/(.....)/, pick(['$1', '$1 '])),
    planNo: isOneCell ? [planNo, term, ppt].join(pick(['/', '-'])) : planNo,
    term: isOneCell ? '' : term,
    ppt:
      isOneCell || (ppt === defaultPpt(planNo, term, mode).ppt && pick([true, false])) ? '' : ppt,
    mode: spellMode(policy, pick),
    sumAssured: amount(policy.sumAssured),
    installmentPremium: amount(policy.installmentPremium),
    doc: day(policy.doc),
    fup:
      policy.fup === null
        ? mode === 'SGL'
          ? ''
          : '99/9999'
        : day(policy.fup, [...DAY_PATTERNS, ...MONTH_PATTERNS]),
    maturityDate: pick([day(policy.maturityDate), '']),
    extra: '1234.00',
  };
}

function spellCsv(policies, pick) {
  const delimiter = pick([',', ';', '\t']);
  const left = Object.keys(HEADINGS);
  const columns = Object.keys(HEADINGS).map(() => left.splice(left.indexOf(pick(left)), 1)[0]);
  const heading = columns.map((field) => pick(HEADINGS[field]));
  const between = () =>
    pick([[], [], [], [['']], [heading], [['( Page No : 2 )']], [['Page Total', '', '13,700.00']]]);
  const rows = [
    ...pick([[], [['Policy list, all; branches'], ['Agent Code', '0000000A'], ['']]]),
    heading,
    ...policies.flatMap((policy) => {
      const cells = spellPolicy(policy, pick, delimiter);
      return [
        columns.map((field) => pick(['', '', ' ', '\u00a0']) + (cells[field] ?? '')),
        ...between(),
      ];
    }),
  ];
  const text =
    unparse(rows, { delimiter, newline: pick(['\n', '\r\n', '\r']), quotes: pick([true, false]) }) +
    pick(['', '\n']);
  const utf16 = Buffer.from(`\uFEFF${text}`, 'utf16le');
  return pick([
    Buffer.from(text),
    Buffer.from(`\uFEFF${text}`),
    utf16,
    Buffer.from(utf16).swap16(),
  ]);
}

/** A function that writes policies as a file, in a seeded mix of every spelling that agents use. */
export const anySpelling = fc
  .infiniteStream(fc.noBias(fc.nat()))
  .map((dice) => async (policies) => {
    const pick = (options) => options[dice.next().value % options.length];
    if (policies.length < 2 || pick([true, true, false])) return spellCsv(policies, pick);
    return zipOf({
      'export/a.csv': spellCsv(policies.slice(0, 1), pick),
      'export/deep/more.zip': zipOf({ 'b.CSV': spellCsv(policies.slice(1), pick) }),
      'readme.txt': 'x',
    });
  });
