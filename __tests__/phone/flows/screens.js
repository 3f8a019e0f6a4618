import { StyleSheet } from 'react-native';
import { PALETTE } from '@/constants/theme';
import { readBook } from '@/db/connection';
import { statements } from '@/db/schema/statements';
import { addAttachment, listAttachments } from '@/services/utilities/attachment-service';
import { allPolicies, fixture } from '../../support/book';
import { app, until } from '../support/app';
import { openQuote } from '../support/books';

const FIGURE = { range: { from: 20260401, to: 20270331 }, filter: {} };

/** What a screen needs to open. One that is not here is opened with nothing. */
const paramsOf = ({ id, policyNo, clientId, quote, attachment, billId }) => ({
  PolicyDetail: { id },
  PolicyForm: { id },
  PolicyList: { title: 'Some policies', filter: {} },
  Client: { id: clientId },
  ImportRows: { group: 'new' },
  DueRound: { list: 'Due', search: '', segment: 'All', sort: 'deadline', filters: [] },
  InsightFigure: { ...FIGURE, measure: 'renewals' },
  InsightIncome: { ...FIGURE, measure: 'commissionReceived' },
  MissingSales: FIGURE.range,
  Bill: { id: billId },
  Quote: { quote },
  Rework: { quote },
  Selfie: { quote, language: null },
  Utilities: { policyId: id },
  Portal: { policyId: id, policyNo, job: 'Status' },
  Attachment: { attachment, policyNo },
});

async function makeSubjects() {
  const [policy] = await allPolicies();
  await addAttachment(policy.id, 'Status', Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
  await openQuote();
  const { quote } = app.navigation.getState().routes.at(-1).params;
  app.navigation.popToTop();
  const held = await readBook((db) => db.select().from(statements));
  const billId = held.find(({ kind }) => kind === 'commissionBill').id;
  return { ...policy, quote, billId, attachment: (await listAttachments(policy.id))[0] };
}

async function look(name) {
  await until(() => expect(app.front().queryAllByLabelText('Loading')).toEqual([]));
  await app.layOut();
  app.audit(name);
  expect({ [name]: app.texts().filter((text) => /could not be loaded/.test(text)) }).toEqual({
    [name]: [],
  });
}

async function visitTabs() {
  await app.openTab('More');
  const [{ state }] = app.navigation.getState().routes;
  for (const name of state.routeNames) {
    await app.tap(name);
    await look(name);
  }
}

async function visit(name, params) {
  await app.open(name, params);
  await look(name);
  expect(app.route).toBe(name);
  app.navigation.popToTop();
  await app.settle();
}

const stackScreens = () => app.navigation.getState().routeNames.filter((name) => name !== 'Tabs');

test('every screen of the navigators draws a full book', async () => {
  await app.start({
    files: ['books/book.csv', 'portal/bill.csv', 'portal/due-list.xlsx'].map(fixture),
    profile: { autoSms: true },
  });
  const params = paramsOf(await makeSubjects());
  expect(stackScreens()).toEqual(expect.arrayContaining(Object.keys(params)));
  await visitTabs();
  for (const name of stackScreens()) await visit(name, params[name]);
});

test('an empty book’s screens draw in dark mode, over a dark navigator', async () => {
  await app.start({ scheme: 'dark' });
  await visitTabs();
  const heading = app.front().getByText('Backup and restore');
  expect(StyleSheet.flatten(heading.props.style).color).toBe(PALETTE.dark.ink);
  const [navigator] = app.findAll(({ props }) => props.theme?.dark !== undefined);
  expect(navigator.props.theme.colors.background).toBe(PALETTE.dark.page);
  for (const name of stackScreens()) if (!(name in paramsOf({}))) await visit(name);
});

test('onboarding draws each step', async () => {
  await app.start({ profile: null });
  await look('Welcome');
  await app.tap('I am an insurance agent');
  await app.fill({ 'Agent code': 'A1', 'Your name': 'Meera', 'Contact line': '90000 00000' });
  await look('About you');
  await app.tap('Continue');
  await app.control('Not now');
  await look('Daily alert');
});
