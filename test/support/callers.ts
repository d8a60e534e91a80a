import { REGION } from '../../src/domain/calls';

const post = async (url, body, headers = {}) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
};

/**
 * Signs in and gives `call(name, data)`; with no login it calls signed out.
 * A refusal is thrown with its `code`, `message` and `details`.
 */
export const callerFor = async login => {
  const {
    FIREBASE_AUTH_EMULATOR_HOST,
    FUNCTIONS_EMULATOR_HOST,
    GCLOUD_PROJECT,
  } = process.env;
  const account =
    login &&
    (await post(
      `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=any`,
      { email: login.email, password: login.password, returnSecureToken: true },
    ));
  return async (name, data = {}) => {
    const { result, error } = await post(
      `http://${FUNCTIONS_EMULATOR_HOST}/${GCLOUD_PROJECT}/${REGION}/${name}`,
      { data },
      account ? { authorization: `Bearer ${account.idToken}` } : {},
    );
    if (error) {
      throw Object.assign(new Error(error.message), {
        code: error.status.toLowerCase().replaceAll('_', '-'),
        details: error.details,
      });
    }
    return result;
  };
};
