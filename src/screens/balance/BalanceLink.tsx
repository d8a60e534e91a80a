import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Row';
import { useMay } from '../../hooks/useDesk';

export const BalanceLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useMay('balance.read') && (
      <RowCard
        leading={<Badge icon="magnify" />}
        title={t('balance.title')}
        detail={t('balance.search')}
        onPress={() => navigation.navigate('Balance')}
      />
    )
  );
};
