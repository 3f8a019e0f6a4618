import { notifier } from '@/device/notifier';
import { alertMoment, lastAlertDay } from '@/rules/reminders/alert-time';
import { ALERT_TITLE, describeDay } from '@/rules/reminders/reminders';
import { daysFrom } from '@/utils/day-runs';
import { addDays } from '@/utils/days';
import { loadProfile } from '../settings/profile-service';
import { countDays } from './day-count-service';

// No code runs when a notification fires, so each day's alert is worded and scheduled ahead.

const DAYS_AHEAD = 30;

/** What the phone was given since the app started, so that an unchanged alert is not given again. */
const scheduled = new Map<string, { at: number; body: string }>();

let turn: Promise<unknown> = Promise.resolve();

/** One change at a time, or scheduling that is under way could outlive a cancel. */
function inTurn(work: () => Promise<void>) {
  const mine = turn.then(work);
  turn = mine.catch(() => undefined);
  return mine;
}

function cancelAll() {
  scheduled.clear();
  return notifier.cancelAll();
}

async function schedule(now: Date) {
  const { name, alertTime } = await loadProfile();
  if (name === '' || (await notifier.permissionState()) !== 'granted') return cancelAll();

  const days = daysFrom(addDays(lastAlertDay(now, alertTime), 1), DAYS_AHEAD);
  const alerts = new Map(
    (await countDays(days)).map((counts, index) => [
      `daily-alert-${days[index]}`,
      { at: alertMoment(days[index]!, alertTime).getTime(), body: describeDay(counts) },
    ])
  );
  for (const [id, { at }] of scheduled) {
    if (alerts.has(id)) continue;
    // An alert whose time has come is left alone: Android may deliver it some minutes late.
    if (at > now.getTime()) await notifier.cancel(id);
    scheduled.delete(id);
  }
  for (const [id, alert] of alerts) {
    const old = scheduled.get(id);
    if (old?.at === alert.at && old.body === alert.body) continue;
    await notifier.schedule(id, new Date(alert.at), ALERT_TITLE, alert.body);
    scheduled.set(id, alert);
  }
}

/** Brings the next 30 alerts in line with the book. Without a profile or permission there are none. */
export const scheduleAlerts = (now: Date) => inTurn(() => schedule(now));

export const cancelAlerts = () => inTurn(cancelAll);
