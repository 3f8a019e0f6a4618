import { create } from 'zustand';

export interface ToastAction {
  label: string;
  run: () => Promise<unknown>;
}

interface Toast {
  message: string;
  action?: ToastAction;
  otherAction?: ToastAction;
}

/** Clears the tab bar and a page's footer button. */
const USUAL_LIFT = 84;

export const useToastStore = create<{ toast: Toast | null; lift: number }>(() => ({
  toast: null,
  lift: USUAL_LIFT,
}));

/** A passing note at the foot of the screen. An open sheet covers it: use `Notice` there. */
export const showToast = (message: string, action?: ToastAction, otherAction?: ToastAction) =>
  useToastStore.setState({ toast: { message, action, otherAction } });

export const hideToast = () => useToastStore.setState({ toast: null });

/** For a page with a taller footer. Returns the function that puts toasts back. */
export function liftToasts(lift: number) {
  useToastStore.setState({ lift });
  return () => useToastStore.setState({ lift: USUAL_LIFT });
}
