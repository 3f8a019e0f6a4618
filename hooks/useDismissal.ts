import { dismissReminder } from '@/services/reminders/reminder-service';
import { showToast } from '@/stores/toast-store';
import type { Reminder } from '@/types/reminder-types';
import { useAction } from './useAction';

/** Ticks a reminder as done, or skips its SMS, and offers Undo. */
export const useDismissal = (kind: 'Done' | 'Skip') =>
  useAction(async (reminder: Reminder) => {
    const undo = await dismissReminder(reminder, kind);
    const what = kind === 'Done' ? 'Done' : 'SMS skipped';
    showToast(`${what}: ${reminder.policy.holderName}.`, { label: 'Undo', run: undo });
  }, 'toast').run;
