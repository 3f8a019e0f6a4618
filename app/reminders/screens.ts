import { OutboxScreen } from './OutboxScreen';

export const reminderScreens = {
  Outbox: () => OutboxScreen,
};
