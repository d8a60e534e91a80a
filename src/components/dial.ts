import { t } from 'i18next';
import { Linking } from 'react-native';
import { formatPhone } from '../domain/phone';
import { say } from '../utils/toasts';

export const dial = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    say({ title: t('common.cannotCall'), detail: formatPhone(phone) }),
  );
