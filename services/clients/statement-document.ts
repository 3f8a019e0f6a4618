import type { FamilyFigures } from '@/rules/clients/family-figures';
import { formatFinancialYear, type Statement } from '@/rules/clients/statement';
import { cleanName } from '@/rules/messages/names';
import type { Voice } from '@/rules/messages/voice';
import { isFupUnknown } from '@/rules/policies/installments';
import type { PaidPremium } from '@/rules/policies/paid-premiums';
import type { Day, DayRange, Policy } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { html, type HtmlPart } from '@/utils/html';
import { renderReport, reportTable, reportText, type ReportTable } from '../documents/report';

interface Content {
  name: string;
  statement: Statement;
  figures: FamilyFigures;
  year: DayRange;
  today: Day;
  signature: string;
  hasSample: boolean;
}

const totalOf = (premiums: readonly Pick<PaidPremium, 'amount'>[]) =>
  formatMoney(premiums.reduce((total, { amount }) => total + (amount ?? 0), 0));

const hasGap = (premiums: readonly PaidPremium[]) => premiums.some(({ amount }) => amount === null);
const hasEstimate = (premiums: readonly PaidPremium[]) =>
  premiums.some(({ amount, isEstimate }) => amount !== null && isEstimate);

/** The count and the sum, marked where they are less than certain. */
function paidCells(premiums: readonly PaidPremium[], { say }: Voice) {
  const count = premiums.filter(({ amount }) => amount !== null).length;
  const more = hasGap(premiums) ? ' +' : '';
  if (count === 0) return ['—', say('notKnown') + more];
  return [count + more, `${hasEstimate(premiums) ? '≈ ' : ''}${totalOf(premiums)}${more}`];
}

const allPaid = ({ paid }: Pick<Statement, 'paid'>) => paid.flatMap(({ premiums }) => premiums);

const lines = (parts: HtmlPart[]) => parts.map((part) => html`<div>${part}</div>`);

function tablesOf({ held, calendar, maturing, paid }: Statement, voice: Voice) {
  const { say } = voice;
  const words = (key: Parameters<typeof say>[0]) => ({ title: say(key) });
  const figure = (key: Parameters<typeof say>[0]) => ({ title: say(key), isFigure: true });
  const who = [words('holder'), words('policy')];
  const whose = (policy: Policy) => [
    cleanName(policy.holderName),
    lines([policy.policyNo, voice.plan(policy)]),
  ];
  const nextDue = (policy: Policy) => {
    if (policy.status === 'PaidUp') return '—';
    if (policy.fup !== null) return voice.day(policy.fup);
    return say(isFupUnknown(policy) ? 'notKnown' : 'fullyPaid');
  };
  return {
    held: {
      columns: [
        ...who,
        words('policyStatus'),
        figure('sumAssured'),
        figure('premium'),
        figure('nextDue'),
      ],
      rows: held.map((policy) => [
        ...whose(policy),
        voice.status(policy.status),
        policy.sumAssured === null ? say('notKnown') : formatMoney(policy.sumAssured),
        lines([formatMoney(policy.installmentPremium), voice.mode(policy.mode)]),
        nextDue(policy),
      ]),
    },
    calendar: {
      columns: [words('month'), words('policies'), figure('premium'), figure('total')],
      rows: calendar.flatMap(({ month, premiums }) =>
        premiums.length === 0
          ? [[voice.month(month), '', '', '—']]
          : premiums.map(({ date, policy, amount }, at) => [
              at === 0 ? voice.month(month) : '',
              `${voice.dayOfYear(date)} · ${cleanName(policy.holderName)} · ${policy.policyNo}`,
              formatMoney(amount),
              at === premiums.length - 1 ? totalOf(premiums) : '',
            ])
      ),
      totals: [say('total'), '', '', totalOf(calendar.flatMap(({ premiums }) => premiums))],
    },
    maturing: {
      columns: [...who, figure('maturityDate')],
      rows: maturing.map((policy) => [...whose(policy), voice.day(policy.maturityDate!)]),
    },
    paid: {
      columns: [...who, figure('installments'), figure('total')],
      rows: paid.map(({ policy, premiums }) => [...whose(policy), ...paidCells(premiums, voice)]),
      totals: [say('total'), '', ...paidCells(allPaid({ paid }), voice)],
    },
  } satisfies Record<string, ReportTable>;
}

/** The family statement, as a document. Nothing in it comes from commission. */
export function statementDocument(content: Content, voice: Voice) {
  const { statement, figures, year, today } = content;
  const { say } = voice;
  const tables = tablesOf(statement, voice);
  const shown = (table: ReportTable) =>
    table.rows.length > 0 ? reportTable(table) : reportText(say('none'));
  const paid = allPaid(statement);
  const cover = formatMoney(figures.cover);
  return renderReport({
    language: voice.language,
    kicker: [say('statementTitle'), content.hasSample && say('sample')].filter(Boolean).join(' · '),
    title: content.name,
    subtitle: say('asOf', { date: voice.day(today) }),
    tiles: [
      {
        label: say('totalCover'),
        value:
          figures.unknownCovers === 0 ? cover : figures.cover > 0 ? `${cover} +` : say('notKnown'),
      },
      { label: say('yearlyPremium'), value: formatMoney(figures.yearlyPremium) },
      { label: say('dueNow'), value: formatMoney(figures.dueNow) },
    ],
    sections: [
      { heading: say('policies'), body: shown(tables.held) },
      { heading: say('calendarTitle'), body: shown(tables.calendar) },
      { heading: say('maturitiesTitle'), body: shown(tables.maturing) },
      {
        heading: say('paidTitle', { year: formatFinancialYear(year) }),
        body: [
          html`<p><b>${say('notCertificate')}</b></p>`,
          shown(tables.paid),
          hasEstimate(paid) && reportText(`≈ ${say('paidEstimate')}`),
          hasGap(paid) && reportText(`+ ${say('paidGap')}`),
        ],
      },
      { heading: say('agent'), body: reportText(content.signature) },
    ],
    footnote: `${say('paidNote')} ${say('statementNote')}`,
  });
}
