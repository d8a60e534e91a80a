import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Scroll';
import { Toasts } from '../../components/Toasts';
import { useBusy } from '../../components/useBusy';
import { useDesk } from '../../hooks/useDesk';
import { SignOutButton } from './SignOutButton';

export const ReconnectScreen = () => {
  const { t } = useTranslation();
  const [busy, retry] = useBusy(useDesk().recheckAccess);
  return (
    <Scroll>
      <Blank
        icon="cloud-lock-outline"
        tone="warn"
        title={t('reconnect.title')}
        hint={t('reconnect.hint')}
      />
      <Toasts />
      <Button label={t('common.tryAgain')} busy={busy} onPress={retry} />
      <SignOutButton />
    </Scroll>
  );
};
