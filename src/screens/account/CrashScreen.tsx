import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Scroll } from '../../components/Scroll';

/** The outbox and drafts live outside React, so drawing the app again loses nothing. */
export const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <Scroll>
      <Blank
        icon="alert-circle-outline"
        tone="bad"
        title={t('crash.title')}
        hint={t('crash.hint')}
      />
      <Button label={t('crash.back')} onPress={resetErrorBoundary} />
    </Scroll>
  );
};
