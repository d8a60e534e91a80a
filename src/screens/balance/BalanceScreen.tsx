import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Monogram } from '../../components/Badge';
import { Blank } from '../../components/Blank';
import { Dock } from '../../components/Dock';
import { Field } from '../../components/Field';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { NotLoaded } from '../../components/NotLoaded';
import { Page } from '../../components/Page';
import { CircleIconButton } from '../../components/CircleIconButton';
import { RowCard } from '../../components/Row';
import { Scroll } from '../../components/Scroll';
import { Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { LIMITS } from '../../domain/limits';
import { formatPhone } from '../../domain/phone';
import { useBranchNames } from '../../hooks/useDesk';
import { dotted } from '../../utils/names';
import { FigureCard } from './FigureCard';
import { useLookedUp, type FoundStudent } from './useBalance';
import { useStudentSearch } from './useStudentSearch';

export const BalanceScreen = () => {
  const { t } = useTranslation();
  const branches = useBranchNames();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<FoundStudent | null>(null);
  const lookedUp = useLookedUp();
  const search = useStudentSearch(typed, lookedUp);
  const earlier = lookedUp.filter(({ id }) => id !== chosen?.id);

  const type = (text: string) => {
    setTyped(text);
    setChosen(null);
  };
  const detailOf = ({ phone, branchId }: FoundStudent) =>
    dotted(formatPhone(phone), branches.nameOf(branchId));
  const rowOf = (student: FoundStudent) => (
    <RowCard
      key={student.id}
      leading={<Monogram name={student.fullName} />}
      title={student.fullName}
      detail={detailOf(student)}
      onPress={() => {
        Keyboard.dismiss();
        setChosen(student);
      }}
    />
  );

  const isOfflineSearch =
    !search.answered && search.load.freshness === 'offline';
  const hasResults = search.students.length > 0;
  const renderSearchStatus = () => {
    if (search.answered) {
      return (
        !hasResults && (
          <Blank
            icon="account-search-outline"
            tone="plain"
            title={t('balance.nobody')}
            hint={t('balance.nobodyHint')}
          />
        )
      );
    }
    // Also under local matches, which may lack a namesake until the server responds.
    return !(isOfflineSearch && hasResults) && <NotLoaded load={search.load} />;
  };
  const results = (
    <>
      {isOfflineSearch && (
        <Notice
          tone="warn"
          icon="cloud-off-outline"
          text={t('balance.offline')}
        />
      )}
      {search.students.map(rowOf)}
      {renderSearchStatus()}
      {search.more && (
        <Txt kind="second" centered>
          {t('balance.more')}
        </Txt>
      )}
    </>
  );
  const figures = (
    <>
      {chosen && <FigureCard student={chosen} detail={detailOf(chosen)} />}
      {earlier.length > 0 && <Heading title={t('balance.earlier')} />}
      {earlier.map(rowOf)}
      {!chosen && earlier.length === 0 && (
        <Blank
          icon="magnify"
          title={t('balance.start')}
          hint={t('balance.startHint')}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('balance.title')}
      dock={
        <Dock>
          <Stack grow>
            <Field
              round
              labelHidden
              icon="magnify"
              label={t('balance.search')}
              placeholder={t('balance.search')}
              value={typed}
              onChangeText={type}
              error={
                search.tooLong
                  ? t('form.tooLong', { limit: LIMITS.query })
                  : null
              }
              autoCorrect={false}
              enterKeyHint="search"
              accessory={
                !!typed && (
                  <CircleIconButton
                    look="bare"
                    icon="close"
                    label={t('balance.clear')}
                    onPress={() => type('')}
                  />
                )
              }
            />
          </Stack>
        </Dock>
      }
    >
      <Scroll key={chosen?.id}>
        {search.active && !chosen ? results : figures}
      </Scroll>
    </Page>
  );
};
