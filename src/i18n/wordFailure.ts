import { t } from 'i18next';
import { asFailure } from '../domain/failure';
import { dotted } from '../utils/names';
import type { Toast } from '../utils/toasts';
import { en } from './en';

const isStatus = (name: string): name is keyof typeof en.status =>
  Object.hasOwn(en.status, name);

/** What became of an item, and at whose hand. */
export const wordOutcome = (status: string | null, by: string | null): string =>
  dotted(!!status && isStatus(status) && t(`status.${status}`), by);

export const wordFailure = (error: unknown): Toast => {
  const { reason, status, by } = asFailure(error);
  return { title: t(`failure.${reason}`), detail: wordOutcome(status, by) };
};
