import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/routes';
import { linkRoute } from '@/presenters/links/landing';
import { sessions } from '@/services/session';

/** An app that was closed on a link's card starts there again, as a browser's tab does. */
export function LinkResume(): null {
  const navigation = useAppNavigation();
  useEffect(() => {
    sessions.links.kept.toResume().then((link) => {
      const isAtStart = navigation
        .getState()
        ?.routes.every(({ name }) => name === 'Home' || name === 'SignIn');
      if (link && isAtStart !== false)
        navigation.navigate(linkRoute(link.holderId), { name: link.name, server: link.server });
    }, console.warn);
  }, [navigation]);
  return null;
}
