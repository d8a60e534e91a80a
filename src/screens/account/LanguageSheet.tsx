import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { LANGUAGES } from '../../domain/languages';
import { chooseLanguage, useLanguage } from '../../i18n';

export const LanguageSheet = ({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}) => {
  const { t } = useTranslation();
  const current = useLanguage();
  return (
    <Sheet open={open} onClose={onClose} title={t('me.language')}>
      <Stack gap="sm" role="radiogroup" aria-label={t('me.language')}>
        {LANGUAGES.map(lng => (
          <Chip
            key={lng}
            label={t('languageName', { lng })}
            chosen={lng === current}
            onPress={() => {
              chooseLanguage(lng);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
};
