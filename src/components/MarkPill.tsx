import { useTranslation } from 'react-i18next';
import type { Mark } from '../domain/documents';
import type { Tone } from '../utils/theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export const MARK_LOOKS: Record<Mark, { tone: Tone; icon: IconName }> = {
  present: { tone: 'good', icon: 'check' },
  late: { tone: 'warn', icon: 'clock-outline' },
  absent: { tone: 'bad', icon: 'close' },
};

export const MarkPill = ({ mark }: { mark: Mark | undefined }) => {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`mark.${mark ?? 'none'}`)}
      tone={mark && MARK_LOOKS[mark].tone}
    />
  );
};
