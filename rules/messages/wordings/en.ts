import type { TemplateKind } from '@/types/message-types';

// Everything that is said to a client. Each other language has the same phrases, with the same
// placeholders. Messages stay within the plain SMS alphabet.

const templates = {
  Due: 'Dear {name},\nA reminder of the premium on policy {policyNo}, due {date}.\n{details}\nTotal: {amount}\n{status}\n{howToPay}\nPlease ignore this if you have already paid.\nThank you,\n{signature}',
  Collected:
    'Dear {name},\nA note about the premium on policy {policyNo}, due {date}.\n{details}\nTotal: {amount}\n{status}\nThank you,\n{signature}',
  Family:
    'Dear {name},\nA reminder of the premiums on these policies.\n\n{details}\n\nTotal: {amount}\n{howToPay}\nPlease ignore this if you have already paid.\nThank you,\n{signature}',
  Revival:
    'Dear {name},\nPolicy {policyNo}, {plan}, has lapsed.\n{status}\nYou may be able to revive it and restore the cover. Please get in touch, and I will get you a revival quote.\nThank you,\n{signature}',
  Thanks:
    "Dear {name},\nThank you. I have noted {amount} as paid on policy {policyNo}, {plan}, for {date}.\n{status}\nThis is not the insurer's receipt.\nWarm regards,\n{signature}",
  Maturity:
    'Dear {name},\nThe maturity date of policy {policyNo}, {plan}, is {date}. Please get in touch, and I will help you with the claim.\nThank you,\n{signature}',
  Benefit:
    'Dear {name},\nThe date of a survival benefit (money back) on policy {policyNo}, {plan}, is {date}. The insurer pays it if the premiums are up to date. Please get in touch, so that we can check your bank details.\nThank you,\n{signature}',
  Birthday:
    'Dear {name},\nHappy birthday! Wishing you good health and happiness in the year ahead.\nWarm regards,\n{signature}',
  EarlyBirthday:
    'Dear {name},\nBest wishes in advance for your birthday on {date}! Wishing you good health and happiness in the year ahead.\nWarm regards,\n{signature}',
} satisfies Record<TemplateKind, string>;

/** In the first ten, {date} is the last day of grace. */
const sentences = {
  selfUpcoming: 'Please pay by the due date. The last day of grace is {date}.',
  selfToday: 'It is due today. The last day of grace is {date}.',
  selfInGrace: 'It is overdue. Please pay by {date}, the last day of grace, to avoid a late fee.',
  selfPastGrace:
    'The last day of grace was {date}. A late fee applies and your cover may be affected, so please pay soon.',
  bankComing:
    'It will be collected from your bank account, so please keep enough balance. The last day of grace is {date}.',
  bankInGrace:
    'If it has not been collected yet, it will be collected from your bank account, so please keep enough balance. The last day of grace is {date}.',
  bankPastGrace:
    'It seems not to have been collected from your bank account. The last day of grace was {date}, so a late fee applies and your cover may be affected. Please check with your bank and get in touch.',
  salaryComing: 'It will be collected from your salary. The last day of grace is {date}.',
  salaryInGrace:
    'If it has not been collected yet, it will be collected from your salary. The last day of grace is {date}.',
  salaryPastGrace:
    'It seems not to have been collected from your salary. The last day of grace was {date}, so a late fee applies and your cover may be affected. Please check your salary slip and get in touch.',
  collectedApart: 'Not in this total, as the bank or the employer hands it over:',
  unpaidSince: 'Its premium has been unpaid since {date}.',
  alsoLapsed: 'Also lapsed:',
  nextPremium: 'The next premium is due on {date}.',
  lastPremium: 'That was the last premium.',
  parentOf: 'parent of {name}',
  lapsedMaturity:
    'Dear {name},\nThe maturity date of policy {policyNo}, {plan}, is {date}. My records show unpaid premiums on it, so its value may be reduced or nil. Please get in touch, and I will ask the insurer whether anything is payable.\nThank you,\n{signature}',
  coverEnds:
    'Dear {name},\nThe end date of policy {policyNo}, {plan}, is {date}. Please get in touch, so that we can review your cover.\nThank you,\n{signature}',
  enquiry:
    'Dear {name},\nTo get the details of policy {policyNo}, please send this SMS to {number} from your registered mobile, and forward the reply to me:\n{enquiry}\nThank you,\n{signature}',
  sample: 'SAMPLE: this policy is invented.',
  footnote:
    'This is a reminder from your agent, not a receipt. The insurer sets any tax or late fee. If it has already been paid, please ignore this.',
};

const labels = {
  months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  dueTitle: 'Premium due',
  revivalTitle: 'Revive your policy',
  thanksTitle: 'Thank you',
  maturityTitle: 'Policy maturity',
  benefitTitle: 'Survival benefit',
  birthdayTitle: 'Birthday wishes',
  policy: 'Policy',
  holder: 'Life assured',
  plan: 'Plan',
  mode: 'Mode',
  dueDate: 'Due date',
  premium: 'Premium',
  total: 'Total',
  totalPremium: 'Total premium',
  graceEnds: 'Last day of grace',
  howToPay: 'How to pay',
  agent: 'Your agent',
  asOf: 'As of {date}',
  YLY: 'Yearly',
  HLY: 'Half-yearly',
  QLY: 'Quarterly',
  MLY: 'Monthly',
  SGL: 'Single',
  LTD: 'Limited',
};

const statement = {
  statementTitle: 'Family statement',
  policies: 'Policies',
  policyStatus: 'Status',
  sumAssured: 'Sum assured',
  totalCover: 'Total cover',
  yearlyPremium: 'Yearly premium',
  dueNow: 'Due now',
  nextDue: 'Next due',
  fullyPaid: 'Fully paid',
  notKnown: 'Not known',
  month: 'Month',
  calendarTitle: 'Premiums in the next twelve months',
  maturitiesTitle: 'Coming maturities',
  maturityDate: 'Maturity date',
  paidTitle: 'Premiums paid in the financial year {year}',
  installments: 'Installments',
  none: 'None',
  notCertificate:
    "This is your agent's record, not the insurer's premium-paid certificate. Do not use it as proof for tax.",
  paidNote: 'A premium counts in the year in which it fell due.',
  paidEstimate:
    'Includes premiums that are estimated, because your agent has no record of them from the insurer. If the mode or premium was changed, what you paid may differ.',
  paidGap: 'The mode changed on a date that is not on record, so some premiums are left out.',
  statementNote: 'Amounts leave out any tax or late fee.',
  InForce: 'In force',
  Lapsed: 'Lapsed',
  PaidUp: 'Paid-up',
  Matured: 'Matured',
  Surrendered: 'Surrendered',
  Closed: 'Closed',
};

const quote = {
  quoteTitle: 'Premium quote',
  quoteFor: 'Quote for {name}',
  indicative: 'Indicative',
  modePremium: '{mode} premium',
  annualPremium: 'Annual premium',
  maturityValue: 'Maturity value',
  bonusNotSure: 'bonus not guaranteed',
  age: 'Age',
  term: 'Term',
  years: '{count} years',
  premiumsPaid: 'Premiums paid',
  paidOnce: 'Once',
  paidFor: 'For {count} years',
  quotedOn: 'Quoted on',
  projectionTitle: 'Surrender and loan values',
  projectionNote: 'At the end of each year, with every premium paid and no bonus added.',
  year: 'Year',
  surrenderValue: 'Surrender value',
  loan: 'Loan',
  belowMinimum: 'This cover cannot be bought: the minimum sum assured of this plan is {amount}.',
  bonusNote:
    'The maturity value assumes a yearly bonus of {amount} for each ₹1,000 of sum assured, which is not guaranteed.',
  estimateNote: 'Indicative: premiums are estimated from published samples.',
  quoteNote:
    'Taxes, riders and rebates for a large sum assured are left out. The insurer sets the final premium and terms.',
  postNote: 'Taxes extra. The insurer sets the premium.',
};

const brochure = {
  entryAge: 'Age at entry',
  termInYears: 'Term in years',
  minimumCover: 'Minimum sum assured',
  range: '{from} to {to}',
  howItWorks: 'How it works',
  payingAndBorrowing: 'Paying and borrowing',
  wholeTerm: 'For the whole term',
  paidOfTerm: '{count} of {term} years',
  afterYears: 'After {count} full years',
  loanShare: 'Up to {percent}% of the surrender value',
  samplePremiums: '{premium} for a sum assured of {amount}',
  brochureNote:
    "This is your agent's summary, not the insurer's brochure. Bonuses are not guaranteed.",
  savesToDate:
    'Save a fixed amount towards a date that you choose, with life cover all the way there.',
  coversForLife:
    'Receive a lump sum at the end of the term, and stay insured for the rest of your life.',
  finishesEarly:
    'Finish paying early, while your cover and your savings run on to the end of the term.',
  paysOnce: 'Pay once, and stay insured until the policy matures.',
  premiumsThroughout: 'You pay premiums for the whole term, and none after it.',
  premiumsForPart: 'You pay premiums for only part of the term.',
  premiumAtStart: 'You pay one premium at the start, so there is no due date to miss.',
  atMaturity: 'At maturity: the sum assured, with any bonuses that the insurer has declared.',
  onDeath: 'On death during the term: at least the sum assured, with any bonuses declared by then.',
  onLaterDeath: 'On death after maturity: your family receives the sum assured.',
  canBorrow: 'Once the policy has a surrender value, you can borrow against it.',
};

export const PHRASE_GROUPS = { templates, sentences, labels, statement, quote, brochure };

export const en = { ...templates, ...sentences, ...labels, ...statement, ...quote, ...brochure };

export type Wording = typeof en;
export type Phrase = keyof Wording;
