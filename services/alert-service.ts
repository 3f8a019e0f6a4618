import { notifier } from '@/device/notifier';

export const cancelAlerts = () => notifier.cancelAll();
