import type { Signal } from '../server/signals';
import type { IconName } from './parts';

export const SIGNAL_LOOKS: Record<Signal, { name: string; icon: IconName }> = {
  good: { name: 'Good signal', icon: 'signal-cellular-3' },
  weak: { name: 'Weak signal', icon: 'signal-cellular-1' },
  dead: { name: 'Dead signal', icon: 'signal-off' },
  silent: { name: 'Silent server', icon: 'timer-sand' },
  erroring: { name: 'Server errors', icon: 'server-off' },
  portal: { name: 'Wi-Fi login page', icon: 'wifi-lock' },
  'answers-lost': { name: 'Answers get lost', icon: 'wifi-alert' },
};
