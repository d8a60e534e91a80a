import * as callables from '../../functions/src/calls';

/** Runs the handler of callable `name` in this process, authenticated as `user`. */
export const callFunction = (name, user, data = {}) =>
  callables[name].run({ auth: { uid: user.id }, data });
