import { mdiCloudOffOutline, mdiLinkOff } from '@mdi/js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Message, Page, Progress } from '@/components/common';
import { OpenLinkButton, ServerGate } from '@/components/phone';
import { NoticeBar } from '@/components/scorecard/NoticeBar';
import { LINK_ENDED } from '@/contract/links';
import { type Routes, useAppNavigation } from '@/hooks/routes';
import {
  LeaveLinkContext,
  SessionContext,
  useHeldLink,
  useReadySession,
  useSyncStatus,
} from '@/hooks/session';
import { useLoad } from '@/hooks/useLoad';
import { useServers } from '@/hooks/useServers';
import { ServerRefusal, Unreachable } from '@/services/api/client';
import { parseServer } from '@/services/api/serverAddress';
import { sessions } from '@/services/session';
import { space } from '@/theme';

type Props = Routes['ScoringLink'] & { children: ReactNode };

const RETRY_MS = 5000;
/** Most links open sooner than this, and drawing a spinner would only hold them up. */
const SPINNER_AFTER_MS = 600;

function Wait(): ReactElement | null {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? (
    <Unopened>
      <Progress label="Opening the round" />
    </Unopened>
  ) : null;
}

function useLeave(): () => void {
  const navigation = useAppNavigation();
  const name = useReadySession() ? 'Home' : 'SignIn';
  return useCallback(() => navigation.reset({ routes: [{ name }] }), [navigation, name]);
}

function Unopened({ children }: { children: ReactNode }): ReactElement {
  return (
    <Page title="Golf Tracker" back={useLeave()} shortcuts={false}>
      {children}
    </Page>
  );
}

function Shut({ message }: { message: string }): ReactElement {
  return (
    <Unopened>
      <Message icon={mdiLinkOff} title="This link cannot be opened" message={message} />
      <OpenLinkButton />
    </Unopened>
  );
}

/** A watch link that has ended shows no more. A scoring link goes on taking scores, for its replacement to send. */
function WhileItWorks({ children }: { children: ReactNode }): ReactElement {
  const hasEnded = useSyncStatus(({ problem }) => problem === LINK_ENDED);
  const scores = !!useHeldLink()?.foursomeId;
  const insets = useSafeAreaInsets();
  if (hasEnded && !scores) return <Shut message={LINK_ENDED} />;
  return (
    <>
      {hasEnded && (
        <View style={[styles.notice, { marginTop: insets.top }]}>
          <NoticeBar
            tone="error"
            message={`${LINK_ENDED} Your scores stay on this phone, and go out when you open it here.`}
          />
          <OpenLinkButton />
        </View>
      )}
      <View style={styles.screens}>
        <SafeAreaInsetsContext value={hasEnded ? { ...insets, top: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </>
  );
}

function Opening({ name, token, server: named, children }: Props): ReactElement {
  const { chosen } = useServers();
  // The web app talks only to the server that it came from, whatever a link says.
  const parsed = parseServer(Platform.OS === 'web' ? '' : (named ?? ''));
  const server = 'server' in parsed ? parsed.server : chosen!;
  const leave = useLeave();
  const {
    value: opened,
    error,
    retry,
  } = useLoad(useCallback(() => sessions.links.open({ server, name, token }), [server, name, token]));
  const mayPass = error instanceof Unreachable || error instanceof ServerRefusal;
  useEffect(() => {
    const timer = mayPass ? setTimeout(retry, RETRY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [mayPass, retry]);
  useFocusEffect(useCallback(() => opened && sessions.links.show(opened), [opened]));

  if (opened) {
    return (
      <SessionContext value={opened.session}>
        <LeaveLinkContext value={leave}>
          <WhileItWorks>{children}</WhileItWorks>
        </LeaveLinkContext>
      </SessionContext>
    );
  }
  if (error && !mayPass) return <Shut message={error.message} />;
  if (!error) return <Wait />;
  const waiting = 'It opens by itself when there is one. After that it works with no signal.';
  return (
    <Unopened>
      <Message
        icon={mdiCloudOffOutline}
        title="This link needs a connection once"
        message={error instanceof Unreachable ? waiting : error.message}
        actions={[{ label: 'Try again', onPress: retry }]}
      />
    </Unopened>
  );
}

/** Draws its children in the link's own session. Whoever is signed in stays so, on whichever server. */
export function LinkGate(props: Props): ReactElement {
  return (
    <ServerGate server={props.server} onlyVisits>
      <Opening {...props} token={Platform.OS === 'web' ? /\w+/.exec(location.hash)?.[0] : props.token} />
    </ServerGate>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm, paddingBottom: 0 }, screens: { flex: 1 } });
