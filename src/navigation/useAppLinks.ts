import { useEffect, useEffectEvent, useState } from 'react';
import { useSignIn } from '../hooks/useSignIn';
import { usePlatform } from '../platform/PlatformContext';

export type LinkedRouteName = 'Home' | 'Settings';

const ROUTE_NAMES_BY_URL = new Map<string, LinkedRouteName>([
  ['replydeck://home', 'Home'],
  ['replydeck://settings', 'Settings'],
]);

interface AppLinkState {
  /** The route that a link asked for, until the stack has opened it. */
  linkedRouteName: LinkedRouteName | null;
  clearLinkedRoute: () => void;
}

/** Handles the URL that launched the app and each later one. */
export function useAppLinks(): AppLinkState {
  const { appLinks } = usePlatform();
  const { openLink } = useSignIn();
  const [linkedRouteName, setLinkedRouteName] =
    useState<LinkedRouteName | null>(null);

  const handleUrl = useEffectEvent((url: string | null) => {
    if (url !== null) {
      setLinkedRouteName(ROUTE_NAMES_BY_URL.get(url) ?? null);
      openLink(url);
    }
  });

  useEffect(() => {
    void appLinks.getInitialUrl().then(url => handleUrl(url));
    return appLinks.subscribe(url => handleUrl(url));
  }, [appLinks]);

  return { linkedRouteName, clearLinkedRoute: () => setLinkedRouteName(null) };
}
