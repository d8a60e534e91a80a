import { skipToken, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useLanguage } from '../i18n';
import { wordFailure } from '../i18n/wordFailure';
import { joinPush } from '../notifications/registration';
import { say } from '../utils/toasts';
import { useAccount, useDesk } from './useDesk';

const PERMISSION_KEY = ['push', 'permission'];
const ONCE = { staleTime: Infinity, refetchInterval: false } as const;

/** Asks for permission once, and keeps this phone registered in the user's language. */
export const usePush = () => {
  const { push } = useAccount();
  const { client } = useDesk();
  const language = useLanguage();

  const { data: permission } = useQuery({
    ...ONCE,
    queryKey: PERMISSION_KEY,
    queryFn: push ? () => push.requestPermission() : skipToken,
  });
  useQuery({
    ...ONCE,
    queryKey: ['push', 'registration', language],
    queryFn:
      push && permission === 'granted'
        ? () => joinPush(push, language)
        : skipToken,
    gcTime: 0,
  });

  const openSettings = async () => {
    // Stale, the permission is asked for again when the user comes back.
    await client.invalidateQueries({
      queryKey: PERMISSION_KEY,
      refetchType: 'none',
    });
    await Linking.openSettings();
  };

  return {
    status: push ? permission : ('absent' as const),
    openSettings: () => openSettings().catch(error => say(wordFailure(error))),
  };
};
