import { addBranch, addStaff, auth, db } from '../support/panel';
import { expect, test } from './support/fixtures';

const createMentor = async () => addStaff('mentor', await addBranch());

test('the email is trimmed and case-insensitive', async ({ openAppAs }) => {
  const { email, password } = await createMentor();
  const phone = await openAppAs({
    email: ` ${email.toUpperCase()} `,
    password,
  });
  await expect(phone.getText('Dilnoza Karimova')).toBeVisible();
});

test('a wrong password shows an inline error', async ({ openApp }) => {
  const { email } = await createMentor();
  const phone = await openApp();
  await phone.submitSignInForm({ email, password: 'incorrect' });
  await expect(phone.getText('Wrong email or password')).toBeVisible();
});

test('sign-in is refused offline', async ({ openApp }) => {
  const phone = await openApp();
  await phone.setAirplaneMode(true);
  await phone.submitSignInForm(await createMentor());
  await expect(phone.getText('Sign-in needs a connection')).toBeVisible();
});

test('a disabled account is told so', async ({ openApp }) => {
  const mentor = await createMentor();
  await auth.updateUser(mentor.id, { disabled: true });
  const phone = await openApp();
  await phone.submitSignInForm(mentor);
  await expect(phone.getText(/^This account is disabled/)).toBeVisible();
});

test('an account without a staff record is told so, and keeps no token', async ({
  openApp,
}) => {
  const mentor = await createMentor();
  await db.doc(`staffUsers/${mentor.id}`).delete();
  const phone = await openApp();
  await phone.submitSignInForm(mentor);
  await expect(phone.getText(/^This is not a staff account/)).toBeVisible();
  expect(await phone.readStorage()).not.toHaveProperty('keychain');
});

test('"Forgot password?" requests a reset email', async ({ openApp }) => {
  const { email } = await createMentor();
  const phone = await openApp();
  await phone.getField('Email').fill(email);
  await phone.tapButton('Forgot password?');
  await expect(phone.getText(/a reset link is on its way/)).toBeVisible();

  const { FIREBASE_AUTH_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  const response = await fetch(
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${GCLOUD_PROJECT}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('after a restart the user is still authenticated', async ({
  openAppAs,
}) => {
  const phone = await openAppAs(await createMentor());
  await phone.restartApp();
  const response = phone.page.waitForResponse(/boardCounts/);
  await phone.tapButton('Refresh');
  expect((await response).status()).toBe(200);
});

test('tokens are stored in the keychain only', async ({ openAppAs }) => {
  const phone = await openAppAs(await createMentor());
  const { keychain, ...otherStorage } = await phone.readStorage();
  const { accessToken, refreshToken } = JSON.parse(keychain).stsTokenManager;
  expect(JSON.stringify(otherStorage)).not.toContain(accessToken);
  expect(JSON.stringify(otherStorage)).not.toContain(refreshToken);
});

test('the language chosen on Sign-in applies to dates, and survives a restart', async ({
  openApp,
}) => {
  const { email, password } = await createMentor();
  const phone = await openApp();
  await phone.getField('Email').fill(email);
  await phone.getField('Password').fill(password);
  await phone.tapButton('English');
  await phone.selectRadio('Русский');
  await phone.tapButton('Войти');
  await phone.page.getByTestId('board').waitFor();
  await phone.restartApp();
  await expect(
    phone.getText(/^[А-Я][а-я]+,? \d+ [а-я]+ · Chilonzor$/),
  ).toBeVisible();
});
