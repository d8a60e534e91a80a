import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Monogram } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Row, RowCard } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Line, Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { PERMISSIONS } from '../../domain/permissions';
import { may } from '../../domain/viewer';
import { workKey } from '../../domain/work';
import { useAccess } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useUnsent } from '../../hooks/useOutbox';
import { usePush } from '../../hooks/usePush';
import { dotted } from '../../utils/names';
import { Bell } from '../alerts/Bell';
import { WorkPill } from '../shared/WorkStatus';
import { LanguageSheet } from './LanguageSheet';
import { SignOutButton } from './SignOutButton';

const PushHint = () => {
  const { t } = useTranslation();
  const { status, openSettings } = usePush();
  return status === 'denied' ? (
    <Notice
      tone="info"
      icon="bell-off-outline"
      text={t('me.pushDenied')}
      onPress={openSettings}
    />
  ) : (
    status === 'absent' && (
      <Notice tone="info" icon="bell-outline" text={t('me.pushAbsent')} />
    )
  );
};

const WaitingToSend = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const unsent = useUnsent();
  return (
    <>
      {unsent.length > 0 && <Heading title={t('me.unsent')} />}
      {unsent.map(entry => (
        <RowCard
          key={workKey(entry)}
          title={dotted(t(`outbox.kind.${entry.kind}`), entry.groupName)}
          detail={t('outbox.savedAt', {
            time: formats.at(entry.branchId).stamp(entry.savedAt),
          })}
          trailing={<WorkPill entry={entry} />}
          onPress={() => navigation.navigate('Unsent', { id: workKey(entry) })}
        />
      ))}
    </>
  );
};

export const MeScreen = () => {
  const { t } = useTranslation();
  const access = useAccess();
  const { displayName, role } = access.profile;
  const held = PERMISSIONS.filter(permission => may(access, permission));
  const [choosing, setChoosing] = useState(false);
  return (
    <Page top title={t('tabs.me')} subtitle={t('me.account')} action={<Bell />}>
      <Scroll>
        <Card rows lead="brand">
          <Row
            leading={<Monogram name={displayName} />}
            title={displayName}
            detail={access.branches.map(({ name }) => name).join(', ')}
            trailing={<Pill tone="brand" label={t(`role.${role}`)} />}
          />
        </Card>
        <PushHint />
        <WaitingToSend />
        <Heading title={t('me.permissions')} />
        <Card>
          <Line wrap gap="xs">
            {held.map(permission => (
              <Pill key={permission} label={t(`permission.${permission}`)} />
            ))}
            {held.length === 0 && (
              <Txt kind="second">{t('me.noPermissions')}</Txt>
            )}
          </Line>
        </Card>
        <RowCard
          title={t('me.language')}
          detail={t('languageName')}
          onPress={() => setChoosing(true)}
        />
        <Stack grow />
        <SignOutButton />
      </Scroll>
      <LanguageSheet open={choosing} onClose={() => setChoosing(false)} />
    </Page>
  );
};
