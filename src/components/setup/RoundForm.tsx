import { mdiAccountPlus, mdiContentPaste, mdiPencilOutline } from '@mdi/js';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Heading, IconButton, Notice, Page, toast, type PageAction } from '@/components/common';
import type { Round } from '@/contract/records';
import { counted } from '@/golf/words';
import { type Draft, withPlayer } from '@/presenters/setup/draft';
import type { Candidate } from '@/presenters/setup/roster';
import { recentOf } from '@/presenters/setup/suggestion';
import { DrawTools } from './DrawTools';
import type { FormProps, SheetName } from './form';
import { FoursomeBoard } from './FoursomeBoard';
import { GameSheet } from './GameSheet';
import { IndexSheet } from './IndexSheet';
import { NameSheet } from './NameSheet';
import { PasteSheet } from './PasteSheet';
import { PlayersSheet } from './PlayersSheet';
import { SettingsCard } from './SettingsCard';
import { StartHoleSheet } from './StartHoleSheet';
import { TimeSheet } from './TimeSheet';
import { titleOf } from './wording';

/** A sheet by its name, or by what it is opened on. */
type Open = SheetName | { nth: number } | { player: Candidate } | { list: string };

/** Where each problem is mended, unless that is on the page itself. */
const sheetFor: Partial<Record<keyof Draft, SheetName>> = {
  name: 'name',
  teeTime: 'time',
  teeIntervalMinutes: 'time',
  courseId: 'course',
  allowancePct: 'game',
  houseRules: 'game',
};

interface Props extends FormProps {
  subtitle: string;
  /** Runs only once the plan has no problem. */
  action: PageAction;
  /** The group's other rounds, latest first. */
  history: Round[];
  /** Gives the name a row with this beneath it, for a tournament whose name is only a guess. */
  nameNote?: string;
  notice?: ReactNode;
  firstRow?: ReactNode;
  children?: ReactNode;
}

/** The one screen that sets a round up, new or not. */
export function RoundForm({ plan, onChange, subtitle, action, history, ...extras }: Props): ReactElement {
  const { draft, problems } = plan;
  const listRef = useRef<ScrollView>(null);
  const [open, setOpen] = useState<Open>();
  const onPressStart = useCallback((nth: number) => setOpen({ nth }), []);
  const sheet = { plan, onChange, onClose: () => setOpen(undefined) };
  const recent = useMemo(() => recentOf(history), [history]);

  function finish() {
    const [field, problem] = Object.entries(problems).find(([, message]) => message) ?? [];
    if (!problem) return action.onPress();
    listRef.current?.scrollTo({ y: 0 });
    const mendedIn = sheetFor[field?.split('.')[0] as keyof Draft];
    if (mendedIn) setOpen(mendedIn);
    else toast(problem);
  }

  function saveIndex({ playerKey }: Candidate, index: number | null) {
    onChange({ players: withPlayer(draft.players, playerKey, { indexUsed: index }) });
    setOpen(undefined);
  }

  return (
    <Page
      scroll={false}
      title={titleOf(draft)}
      subtitle={subtitle}
      right={<IconButton icon={mdiPencilOutline} label="Rename" onPress={() => setOpen('name')} />}
      action={{ ...action, onPress: finish }}
    >
      <FoursomeBoard
        {...{ plan, onChange, listRef, onPressStart }}
        onPressIndex={(player) => setOpen({ player })}
      >
        {extras.notice}
        <SettingsCard
          {...{ plan, onChange }}
          nameNote={extras.nameNote}
          picking={open === 'course'}
          onOpen={setOpen}
        >
          {extras.firstRow}
        </SettingsCard>
        <Heading title={counted(plan.draw.flat().length, 'player')}>
          <Button
            variant="outlined"
            icon={mdiAccountPlus}
            label="Players"
            onPress={() => setOpen('players')}
          />
          <Button
            variant="outlined"
            icon={mdiContentPaste}
            label="Paste list"
            onPress={() => setOpen('paste')}
          />
        </Heading>
        {problems.foursomes && <Notice tone="warning" message={problems.foursomes} />}
        <DrawTools {...{ plan, onChange, recent }} />
      </FoursomeBoard>

      {open === 'name' && <NameSheet {...sheet} />}
      {open === 'time' && <TimeSheet {...sheet} />}
      {open === 'game' && <GameSheet {...sheet} />}
      {open === 'players' && <PlayersSheet {...sheet} recent={recent} onList={(list) => setOpen({ list })} />}
      {open === 'paste' && <PasteSheet {...sheet} />}
      {typeof open === 'object' && (
        <>
          {'list' in open && <PasteSheet {...sheet} firstText={open.list} />}
          {'nth' in open && <StartHoleSheet {...sheet} nth={open.nth} />}
          {'player' in open && (
            <IndexSheet
              player={open.player}
              onSave={(index) => saveIndex(open.player, index)}
              onClose={sheet.onClose}
            />
          )}
        </>
      )}
      {extras.children}
    </Page>
  );
}
