import { mdiLinkVariant } from '@mdi/js';
import { useCallback, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Card, Row } from '@/components/common';
import { useAppNavigation } from '@/hooks/routes';
import { useLoad } from '@/hooks/useLoad';
import { countChanges } from '@/presenters/backlog';
import { linkRoute } from '@/presenters/links/landing';
import { sessions } from '@/services/session';
import { type KeptLink, keyOf } from '@/services/session/KeptLinks';
import type { LocalStore } from '@/services/store/LocalStore';

function OpenRow({ link, store }: { link: KeptLink; store: LocalStore }): ReactElement {
  const { server, name, holderId, title } = link;
  const navigation = useAppNavigation();
  const unsent = useStore(store.state, ({ queue }) => countChanges(queue));
  const route = linkRoute(holderId);
  const kind = route === 'ScoringLink' ? 'Your scoring link' : 'Your watch link';
  return (
    <Row
      icon={mdiLinkVariant}
      title={title}
      subtitle={unsent > 0 ? `${kind} · ${unsent} not sent` : kind}
      onPress={() => navigation.navigate(route, Platform.OS === 'web' ? { name } : { name, server })}
    />
  );
}

function KeptLinkRow({ server, name }: KeptLink): ReactElement | undefined {
  const { value } = useLoad(useCallback(() => sessions.links.open({ server, name }), [server, name]));
  return value && <OpenRow link={value.link} store={value.session.store} />;
}

/** The way back to the links that were opened today, or that have scores to send. */
export function KeptLinkRows(): ReactElement | null {
  const { kept } = sessions.links;
  const recent = Object.values(useStore(kept.state)).filter((link) => kept.isRecent(link));
  if (recent.length === 0) return null;
  return (
    <Card flush>
      {recent.map((link) => (
        <KeptLinkRow key={keyOf(link)} {...link} />
      ))}
    </Card>
  );
}
