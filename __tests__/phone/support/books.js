import { readBook } from '@/db/connection';
import { activity } from '@/db/schema/activity';
import { allPolicies, csvOf, fixture } from '../../support/book';
import { app } from './app';

export const ASHA = {
  'Holder Name': 'Asha Rao',
  Phone: '9000012345',
  DOC: '10/01/2020',
  FUP: '10/01/2027',
};

/** Starts the app with one premium due in four days, and gives its policy. */
export async function startWithDue({ row = {}, ...options } = {}) {
  await app.start({ files: [csvOf([{ ...ASHA, ...row }])], ...options });
  return (await allPolicies())[0];
}

export const portalFile = (name) => ({ name, content: fixture(`portal/${name}`) });

/** The log's messages, as `[channel, delivery]`. */
export const messagesLogged = async () =>
  (await readBook((db) => db.select().from(activity)))
    .filter(({ kind }) => kind === 'Message')
    .map(({ channel, delivery }) => [channel, delivery]);

export async function openQuote() {
  await app.openTab('Calculator');
  await app.tap('714 New Endowment');
  await app.fill({ Age: '30', 'Term in years': '25', 'Sum assured (₹)': '200000' });
  await app.tap('Calculate');
  await app.control('Post with selfie');
}
