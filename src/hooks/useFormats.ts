import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { zoneOf } from '../domain/viewer';
import { useLanguage } from '../i18n';
import { quantityFormats, timeFormats } from '../i18n/formats';
import { useViewer } from './useDesk';
import { useNow } from './useNow';

/** Words for quantities, and through `at(branchId)` for times on that branch's clock. */
export const useFormats = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const viewer = useViewer();
  const now = useNow();
  return useMemo(() => {
    const inZone = memoize((zone: string) =>
      timeFormats(t, language, zone, now),
    );
    const quantities = quantityFormats(t, language);
    return {
      ...quantities,
      // "204" needs the word; "Library" does not.
      room: (name: string) =>
        /^\D?\d/.test(name) ? t('sessions.room', { name }) : name,
      since: (at: number) => quantities.span(now - at),
      at: (branchId?: string | null) => inZone(zoneOf(viewer, branchId)),
    };
  }, [t, language, viewer, now]);
};
