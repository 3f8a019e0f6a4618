import { LapsedScreen } from './LapsedScreen';
import { OutboxScreen } from './OutboxScreen';

export const reminderScreens = { Lapsed: LapsedScreen, Outbox: OutboxScreen };
