import { useCallback, useEffect, useRef } from 'react';
import type { Command } from '../app/controls';
import { send } from './panel';
import { Glyph } from './parts';
import type { Phone } from './phones';
import { SIGNAL_LOOKS } from './signalLooks';

export const PhoneFrame = ({ phone }: { phone: Phone }) => {
  const { name, port, airplane, push, signal, run } = phone;
  const frame = useRef<HTMLIFrameElement>(null);

  const tellApp = useCallback(() => {
    const commands: Command[] = [
      { type: 'airplane', on: airplane },
      { type: 'pushPermission', permission: push },
    ];
    // To any origin, since a frame that is still loading does not have its own yet.
    commands.forEach(command =>
      frame.current?.contentWindow?.postMessage(command, '*'),
    );
  }, [airplane, push]);

  // The relay first, or the app would reconnect to a line that is still dead.
  useEffect(() => {
    void send({
      type: 'signal',
      port,
      signal: airplane ? 'dead' : signal,
    }).then(tellApp);
  }, [port, airplane, signal, tellApp]);

  return (
    <figure className="phone">
      <figcaption>
        <span>{name}</span>
        {push === 'denied' && <Glyph name="bell-off" />}
        <Glyph name={airplane ? 'airplane' : SIGNAL_LOOKS[signal].icon} />
      </figcaption>
      <iframe
        key={run.id}
        ref={frame}
        title={name}
        src={run.address}
        onLoad={tellApp}
      />
    </figure>
  );
};
