import { create } from 'zustand';

interface Toast {
  message: string;
  action?: { label: string; run: () => Promise<unknown> };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A passing note at the foot of the screen. An open sheet covers it: use `Notice` there. */
export const showToast = (message: string, action?: Toast['action']) =>
  useToastStore.setState({ toast: { message, action } });

export const hideToast = () => useToastStore.setState({ toast: null });
