import { mdiAccountPlus, mdiContentPaste, mdiPencilOutline } from '@mdi/js';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button, Heading, IconButton, Notice, Page, toast, type PageAction } from '@/components/common';
import type { Round } from '@/contract/records';
import { gamesOf, MAIN_GAME } from '@/golf/contest';
import { rulesOf } from '@/golf/formats';
import { counted } from '@/golf/words';
import { type Draft, withPlayer } from '@/presenters/setup/draft';
import { firstProblem } from '@/presenters/setup/plan';
import { recentOf } from '@/presenters/setup/suggestion';
import { titleOf } from '@/presenters/setup/wording';
import { DrawTools } from './DrawTools';
import { ExtrasSheet } from './ExtrasSheet';
import type { FormProps, OpenSheet } from './form';
import { FoursomeBoard } from './FoursomeBoard';
import { GameSheet } from './GameSheet';
import { HandicapSheet } from './HandicapSheet';
import { NameSheet } from './NameSheet';
import { PasteSheet } from './PasteSheet';
import { PlayersSheet } from './PlayersSheet';
import { ScratchWarning } from './ScratchWarning';
import { SettingsCard } from './SettingsCard';
import { StartHoleSheet } from './StartHoleSheet';
import { TimeSheet } from './TimeSheet';

/** Where the problem at this path is mended, unless that is on the page itself. */
function sheetFor(draft: Draft, path: string): OpenSheet | undefined {
  const [part, nth] = path.split('.');
  const ofGame = (gameId = MAIN_GAME): OpenSheet => (gameId === MAIN_GAME ? 'game' : { extra: { gameId } });
  const sheets: Partial<Record<string, OpenSheet>> = {
    name: 'name',
    teeTime: 'time',
    teeIntervalMinutes: 'time',
    courseId: 'course',
    allowancePct: 'game',
    options: 'game',
    stake: 'game',
    houseRules: ofGame(gamesOf(draft).find((game) => rulesOf(game).usesHouseRules)?.id),
    sideGames: ofGame(draft.sideGames[Number(nth)]?.id),
    awards: { extra: 'awards' },
  };
  return sheets[part];
}

interface Props extends FormProps {
  subtitle: string;
  /** Runs only once the plan has no problem. */
  action: PageAction;
  /** The group's other rounds, latest first. */
  history: Round[];
  /** Gives the name a row with this beneath it, for a tournament whose name is only a guess. */
  nameNote?: string;
  /** A group is made along with the round, and is named with it. */
  makesGroup?: boolean;
  notice?: ReactNode;
  firstRow?: ReactNode;
  children?: ReactNode;
}

/** The one screen that sets a round up, new or not. */
export function RoundForm({ plan, onChange, subtitle, action, history, ...extras }: Props): ReactElement {
  const { draft, problems } = plan;
  const listRef = useRef<ScrollView>(null);
  const [open, setOpen] = useState<OpenSheet>();
  const onPressStart = useCallback((nth: number) => setOpen({ nth }), []);
  const sheet = { plan, onChange, onClose: () => setOpen(undefined) };
  const recent = useMemo(() => recentOf(history), [history]);

  function finish() {
    const [path = '', problem] = firstProblem(plan) ?? [];
    if (!problem) return action.onPress();
    listRef.current?.scrollTo({ y: 0 });
    const mendedIn = sheetFor(draft, path);
    if (mendedIn) setOpen(mendedIn);
    else toast(problem);
  }

  function closeWith(changes?: Partial<Draft>) {
    if (changes) onChange(changes);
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
        {plan.draw.flat().some(({ isUnsure }) => isUnsure) && (
          <Notice
            tone="warning"
            message="This phone is too full to hold the group’s past cards, so the indexes here may be out of date. The right ones are listed, for confirmation, once you have signal."
          />
        )}
        {!plan.saved && <ScratchWarning plan={plan} onMend={(player) => setOpen({ player })} />}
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
        <DrawTools {...{ plan, onChange, history }} />
      </FoursomeBoard>

      {open === 'name' && <NameSheet {...sheet} namesGroup={extras.makesGroup} />}
      {open === 'time' && <TimeSheet {...sheet} />}
      {open === 'game' && <GameSheet {...sheet} recent={recent} />}
      {open === 'players' && <PlayersSheet {...sheet} recent={recent} onList={(list) => setOpen({ list })} />}
      {open === 'paste' && <PasteSheet {...sheet} />}
      {typeof open === 'object' && (
        <>
          {'list' in open && <PasteSheet {...sheet} firstText={open.list} />}
          {'extra' in open && <ExtrasSheet {...sheet} {...open} recent={recent} onDone={closeWith} />}
          {'nth' in open && <StartHoleSheet {...sheet} nth={open.nth} />}
          {'player' in open && (
            <HandicapSheet
              plan={plan}
              player={open.player}
              subtitle={
                open.player.groupIndex === undefined
                  ? undefined
                  : 'The group keeps their index. A change here is for this round only.'
              }
              onSave={(changed) =>
                closeWith({ players: withPlayer(draft.players, open.player.playerKey, changed) })
              }
              onClose={sheet.onClose}
            />
          )}
        </>
      )}
      {extras.children}
    </Page>
  );
}
