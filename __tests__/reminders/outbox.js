import { lastAlertDay } from '@/rules/reminders/alert-time';
import { listOutbox } from '@/services/reminders/outbox-service';
import { fromDate } from '@/utils/days';
import { csvOf, importFile } from '../support/book';
import { january } from './phone';

export const NOW = january(6);
export const Phone = '9000012345';
export const DUE = { Phone, FUP: '10/01/2027' };
export const BIRTHDAY = { Phone, DOB: '06/01/1980', 'Holder Name': 'Asha Rao' };

/** The birth date shows the import that days come first. */
export const load = (rows) => importFile(csvOf(rows.map((row) => ({ DOB: '25/05/1980', ...row }))));

/** The outbox as it stands at a moment, with the alert time at 09:00. */
export const outboxAt = (now = NOW, list = 'Queued', search = '') =>
  listOutbox({ list, search }, fromDate(now), lastAlertDay(now, '09:00'));

export const rowsIn = async (list, now, search) =>
  (await outboxAt(now, list, search)).listing.firstPage;

export const namesIn = async (...args) =>
  (await rowsIn(...args)).map(({ policy, kind }) => `${policy.holderName} ${kind}`);
