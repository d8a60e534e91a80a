import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { getWorkState, workKey, type OutboxEntry } from '../../domain/work';
import { useFormats } from '../../hooks/useFormats';
import { dotted } from '../../utils/names';

const LOOKS = {
  waiting: { tone: 'warn', icon: 'cloud-upload-outline' },
  sent: { tone: 'good', icon: 'cloud-check-outline' },
  partly: { tone: 'warn', icon: 'account-alert-outline' },
  refused: { tone: 'bad', icon: 'alert-circle-outline' },
} as const;

interface Props {
  entry: OutboxEntry;
}

export const WorkPill = ({ entry }: Props) => {
  const { t } = useTranslation();
  const state = getWorkState(entry);
  return <Pill {...LOOKS[state]} label={t(`outbox.state.${state}`)} />;
};

/** Says whether saved work has reached the server. With `linked`, a tap on a problem opens the entry. */
export const WorkNotice = ({ entry, linked }: Props & { linked?: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const time = useFormats().at(entry.branchId).stamp(entry.savedAt);
  const { delivery } = entry;
  const state = getWorkState(entry);

  const lines = () => {
    switch (delivery.state) {
      case 'waiting':
        return [t('outbox.waiting', { time })];
      case 'refused':
        return [dotted(t(`failure.${delivery.reason}`), delivery.by)];
      case 'sent':
        return [
          t('outbox.sent'),
          ...(['left', 'joined'] as const)
            .filter(change => delivery[change].length > 0)
            .map(change =>
              t(`outbox.${change}`, { names: delivery[change].join(', ') }),
            ),
        ];
    }
  };
  const open = () => navigation.navigate('Unsent', { id: workKey(entry) });
  const troubled = state === 'refused' || state === 'partly';

  return (
    <Notice
      {...LOOKS[state]}
      text={lines().join('\n')}
      onPress={linked && troubled ? open : undefined}
    />
  );
};
