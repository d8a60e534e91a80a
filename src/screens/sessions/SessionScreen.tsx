import { useTranslation } from 'react-i18next';
import { NoItemPage, type ItemScreenProps } from '../../components/NoItem';
import { useSeen } from '../../hooks/useInbox';
import { useRegister } from '../../hooks/useRegister';
import { RegisterPage } from './RegisterPage';

export const SessionScreen = ({
  route: {
    params: { id },
  },
}: ItemScreenProps) => {
  const { t } = useTranslation();
  const { session, students, ...register } = useRegister(id);
  useSeen('room', id);
  return session && students ? (
    <RegisterPage {...register} session={session} students={students} />
  ) : (
    <NoItemPage
      title={session?.derived.groupName ?? t('sessions.one')}
      gone={session === null}
      load={register.load}
    />
  );
};
