import { createStore } from 'zustand/vanilla';

export interface Toast {
  title: string;
  detail?: string;
  done?: boolean;
}

export const currentToast = createStore<Toast | null>(() => null);

export const say = (toast: Toast | null): void =>
  currentToast.setState(toast, true);
