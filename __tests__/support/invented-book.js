// Shared by the browser tests and the benchmark.
const { addDays, addMonths, differenceInMonths, format } = require('date-fns');

const GIVEN =
  'Aditi Akash Ayesha Balaji Chitra Devika Faisal Gopal Hema Ishaan Jasleen Karthik Leela Mukesh Neha Omkar Padma Rohit Sameer Shalini Tarun Usha Vikram Waseem Zubin'.split(
    ' '
  );
const FAMILY =
  "Ahuja Bose Chopra D'Costa Dutta Fernandes Ghosh Hegde Kapoor Krishnan Malhotra Mukherjee Naik Qureshi Rathore Sandhu Shetty Tiwari Varghese Wagh".split(
    ' '
  );
const OTHER_SCRIPTS = ['कविता जोशी', 'লতা ঘোষ', 'கார்த்திக் ராஜா'];
/** Modes in about the proportions of a real book, with the months between installments. */
const MODES = Object.entries({
  YLY: [7, 12],
  HLY: [4, 6],
  QLY: [4, 3],
  MLY: [3, 1],
  LTD: [1, 12],
  SGL: [1, 0],
}).flatMap(([mode, [share, step]]) => Array(share).fill([mode, step]));

/** A seeded stream of numbers from 0 up to 1. */
function seededRandom(seed) {
  let state = (seed % 2147483646) + 1;
  return () => ((state = (state * 48271) % 2147483647) - 1) / 2147483646;
}

/**
 * A CSV of invented policies. With `paidShare`, the same book after that share of its holders have
 * paid one more installment.
 */
function inventedBook(size, seed, today, paidShare = 0) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);
  const pick = (items) => items[below(items.length)];
  const day = (date) => format(date, 'dd/MM/yyyy');
  const person = () => {
    const name =
      random() < 0.02
        ? pick(OTHER_SCRIPTS)
        : `${pick(GIVEN)} ${pick(['', '', 'M ', 'P '])}${pick(FAMILY)}`;
    const phone = random() < 0.9 ? 9000000000 + below(100_000) : '';
    const email = random() < 0.4 ? `holder${below(1e6)}@example.com` : '';
    return [
      random() < 0.3 ? name.toUpperCase() : name,
      day(new Date(1955, 0, 1 + below(11_000))),
      phone,
      email,
    ];
  };
  const numbers = new Set();
  while (numbers.size < size) numbers.add(100_000_000 + below(899_999_999));
  let holder = person();
  const lines = [...numbers].map((number) => {
    if (random() < 0.6) holder = person();
    const [mode, step] = pick(MODES);
    const years = pick([12, 15, 20, 21, 25, 30]);
    const [plan, term, ppt] =
      step === 0
        ? [717, 15, 1]
        : mode === 'LTD' || random() < 0.1
          ? [736, 21, 15]
          : [pick([714, 715, 814, 815, 914]), years, years];
    const doc = addDays(today, -Math.floor(8000 * random() ** 1.5));
    const assured = pick([1, 1.5, 2, 2, 3, 5, 5, 10, 25]) * 100_000;
    const premium = (assured * (step ? step / 12 / ppt : 0.7) * (0.85 + random() / 4)).toFixed(
      random() < 0.2 ? 2 : 0
    );
    const behind = random() < 0.76 ? 0 : random() < 0.75 ? 1 + below(2) : 3 + below(25);
    const paid =
      Math.max(1, Math.floor(differenceInMonths(today, doc) / (step || 1)) + 1 - behind) +
      Number(random() < paidShare);
    const fup = step ? day(addMonths(doc, Math.min(paid * step, ppt * 12))) : '';
    const status = behind > 3 && random() < 0.3 ? pick(['PaidUp', 'Surrendered']) : '';
    return [
      number,
      ...holder,
      plan,
      term,
      ppt,
      mode,
      assured,
      premium,
      day(doc),
      fup,
      day(addMonths(doc, term * 12)),
      status,
    ].join(',');
  });
  return `Policy No,Holder Name,DOB,Phone,Email,Plan No,Term,PPT,Mode,Sum Assured,Premium,DOC,FUP,Maturity Date,Status\n${lines.join('\n')}\n`;
}

module.exports = { inventedBook, seededRandom };
