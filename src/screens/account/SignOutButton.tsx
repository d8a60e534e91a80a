import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { workKey } from '../../domain/work';
import { useAccount, useDesk } from '../../hooks/useDesk';
import { useUnsent } from '../../hooks/useOutbox';
import { wordFailure } from '../../i18n/wordFailure';
import { dotted } from '../../utils/names';
import { say } from '../../utils/toasts';

/** Signs out at once, unless that would lose work: then it first says what. */
export const SignOutButton = () => {
  const { t } = useTranslation();
  const account = useAccount();
  const unsent = useUnsent().filter(
    ({ delivery }) => delivery.state !== 'sent',
  );
  const drafts = useStore(useDesk().drafts.all, all => Object.keys(all).length);
  const [asking, setAsking] = useState(false);
  const [busy, signOut] = useBusy(() =>
    account.signOut().catch(error => say(wordFailure(error))),
  );

  return (
    <>
      <Button
        look="softDanger"
        icon="logout"
        label={t('signOut.action')}
        busy={busy}
        onPress={unsent.length + drafts > 0 ? () => setAsking(true) : signOut}
      />
      <Sheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('signOut.title')}
      >
        <Txt>{t('signOut.warning')}</Txt>
        <Card rows>
          {unsent.map(entry => (
            <Row
              key={workKey(entry)}
              title={dotted(t(`outbox.kind.${entry.kind}`), entry.groupName)}
            />
          ))}
          {drafts > 0 && <Row title={t('signOut.drafts', { count: drafts })} />}
        </Card>
        <Button label={t('signOut.stay')} onPress={() => setAsking(false)} />
        <Button
          look="softDanger"
          label={t('signOut.anyway')}
          busy={busy}
          onPress={signOut}
        />
      </Sheet>
    </>
  );
};
