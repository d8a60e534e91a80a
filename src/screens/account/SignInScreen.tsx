import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { sendResetMail } from '../../api/identity';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { CircleIconButton } from '../../components/CircleIconButton';
import { Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { useBusy } from '../../components/useBusy';
import { cleanEmail } from '../../domain/email';
import { asFailure, Failure, type FailureReason } from '../../domain/failure';
import { useAccount } from '../../hooks/useDesk';
import { useLanguage } from '../../i18n';
import { colors, radius, space } from '../../utils/theme';
import { LanguageSheet } from './LanguageSheet';

const OF_EMAIL: FailureReason[] = ['bad-email'];
const OF_PASSWORD: FailureReason[] = ['no-password', 'wrong-login'];

export const SignInScreen = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const passwordField = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const [mailed, setMailed] = useState(false);
  const [problem, setProblem] = useState(useStore(account.state).endedBy);

  const withEmail = (step: (address: string) => Promise<void>) => async () => {
    setProblem(null);
    setMailed(false);
    try {
      await step(cleanEmail(email));
    } catch (error) {
      setProblem(asFailure(error).reason);
    }
  };
  const [signingIn, signIn] = useBusy(
    withEmail(address =>
      password
        ? account.signIn(address, password)
        : Promise.reject(new Failure('no-password')),
    ),
  );
  const [mailing, mail] = useBusy(
    withEmail(address =>
      sendResetMail(address, language).then(() => setMailed(true)),
    ),
  );

  const message =
    problem &&
    t(problem === 'offline' ? 'signIn.offline' : `failure.${problem}`);
  const messageIf = (reasons: FailureReason[]) =>
    problem && reasons.includes(problem) ? message : null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <View style={styles.language}>
        <Chip
          icon="translate"
          label={t('languageName')}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={styles.brand}>
        <View style={styles.logo}>
          <Icon name="calendar-check" size={48} color={colors.onDark} />
        </View>
        <Txt kind="count" role="heading">
          {t('signIn.name')}
        </Txt>
        <Txt color={colors.second} centered>
          {t('signIn.motto')}
        </Txt>
      </View>
      <Stack gap="md">
        <Field
          label={t('signIn.email')}
          value={email}
          onChangeText={setEmail}
          error={messageIf(OF_EMAIL)}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <Field
          ref={passwordField}
          label={t('signIn.password')}
          value={password}
          onChangeText={setPassword}
          error={messageIf(OF_PASSWORD)}
          secureTextEntry={!revealed}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => signingIn || signIn()}
          accessory={
            <CircleIconButton
              look="bare"
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'signIn.hide' : 'signIn.show')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
        {!!message && !messageIf([...OF_EMAIL, ...OF_PASSWORD]) && (
          <Notice
            spoken
            tone="bad"
            icon="alert-circle-outline"
            text={message}
          />
        )}
        {mailed && (
          <Notice
            spoken
            tone="good"
            icon="email-check-outline"
            text={t('signIn.mailed')}
          />
        )}
        <Stack gap="xs">
          <Button
            label={t('signIn.submit')}
            busy={signingIn}
            onPress={signIn}
          />
          <Button
            look="link"
            label={t('signIn.forgot')}
            busy={mailing}
            onPress={mail}
          />
        </Stack>
      </Stack>
      <LanguageSheet open={choosing} onClose={() => setChoosing(false)} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    paddingHorizontal: space.xl,
    paddingVertical: space.gutter,
  },
  language: { alignSelf: 'flex-end' },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.lg,
  },
  logo: {
    width: 88,
    height: 88,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.primary,
  },
});
