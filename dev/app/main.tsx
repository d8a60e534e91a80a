import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserSecrets } from '../standIns/browserSecrets';
import { emulatorSettings } from '../standIns/emulatorSettings';
import { createLocalPush } from '../standIns/localPush';
import { setAirplane } from './airplane';
import {
  appAddress,
  CODE_LOADED_MARK,
  pushTokenOf,
  readAddress,
  type Command,
} from './controls';
import { signIn } from './signIn';

const { href, hostname, origin } = window.location;
const { login, ...switches } = readAddress(href);
const token = pushTokenOf(origin);
const push = createLocalPush(token);

// The page's own server relays to all three services, so that there are no preflights, as on a phone.
const port = Number(window.location.port);
const firebase = emulatorSettings(hostname, {
  auth: port,
  firestore: port,
  functions: port,
});

const obey = (command: Command) => {
  switch (command.type) {
    case 'airplane':
      return setAirplane(command.on);
    case 'pushPermission':
      return push.setPermission(command.permission);
    case 'push':
      return push.emit(command.message);
  }
};

window.addEventListener('message', event => {
  if (URL.parse(event.origin)?.hostname === hostname && event.data) {
    obey(event.data);
  }
});

if (switches.airplane) {
  setAirplane(true);
}
if (switches.push !== 'none') {
  push.setPermission(switches.push);
  new EventSource(`/pushes/${token}`).onmessage = ({ data }) =>
    push.emit(JSON.parse(data));
}

if (login) {
  window.history.replaceState(null, '', appAddress(origin, switches));
  await browserSecrets.erase();
  void signIn(login);
}

// A phone has its icons from the start, whatever the signal.
await document.fonts.load('1em MaterialDesignIcons');

performance.mark(CODE_LOADED_MARK);
createRoot(document.getElementById('root')!).render(
  <App
    firebase={firebase}
    secrets={browserSecrets}
    push={switches.push === 'none' ? undefined : push}
  />,
);
