import {
  mdiAccountPlus,
  mdiCalendarClock,
  mdiContentPaste,
  mdiFormatTitle,
  mdiGolf,
  mdiLockOutline,
  mdiPencilOutline,
  mdiTrophyOutline,
} from '@mdi/js';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Card,
  Heading,
  Icon,
  IconButton,
  Notice,
  Page,
  Row,
  toast,
  type Action,
} from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { teeTimeText } from '@/components/round/wording';
import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';
import { counted } from '@/golf/words';
import { isShotgun, typedNumber, type Draft } from '@/services/setup/draft';
import type { Candidate } from '@/services/setup/roster';
import { recentOf } from '@/services/setup/suggestion';
import { DrawTools } from './DrawTools';
import type { FormProps } from './form';
import { FoursomeBoard, type BoardList } from './FoursomeBoard';
import { GameSheet } from './GameSheet';
import { IndexSheet } from './IndexSheet';
import { NameSheet } from './NameSheet';
import { PasteSheet } from './PasteSheet';
import { PlayersSheet } from './PlayersSheet';
import { StartHoleSheet } from './StartHoleSheet';
import { TimeSheet } from './TimeSheet';

type SheetName = 'name' | 'time' | 'game' | 'players' | 'paste';

/** Where each problem is mended, unless that is on the page itself. */
const sheetFor: Partial<Record<keyof Draft, SheetName>> = {
  name: 'name',
  teeTime: 'time',
  interval: 'time',
  allowance: 'game',
  holeWinPts: 'game',
  birdiePts: 'game',
};

interface Props extends FormProps {
  subtitle: string;
  /** Runs only once the plan has no problem. */
  action: Action;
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
  const { draft, problems, fixed } = plan;
  const listRef = useRef<BoardList>(null);
  const [open, setOpen] = useState<SheetName | { nth: number } | { player: Candidate }>();
  const [pasted, setPasted] = useState('');
  const onPressStart = useCallback((nth: number) => setOpen({ nth }), []);
  const sheet = { plan, onChange, onClose: () => setOpen(undefined) };
  const recent = useMemo(() => recentOf(history), [history]);

  function finish() {
    const [field, problem] = Object.entries(problems).find(([, message]) => message) ?? [];
    if (!problem) return action.onPress();
    listRef.current?.scrollToOffset({ offset: 0 });
    const mendedIn = sheetFor[field as keyof Draft];
    if (mendedIn) setOpen(mendedIn);
    else toast(problem);
  }

  const spacing = isShotgun(draft)
    ? 'Shotgun start'
    : `${counted(typedNumber(draft.interval), 'minute')} between foursomes`;
  const gameProblem = problems.allowance ?? problems.holeWinPts ?? problems.birdiePts;
  const { name: game, summary } = formats[draft.format];
  const houseSummary = `${draft.holeWinPts} for winning a hole, ${draft.birdiePts} for a net birdie`;
  const lock = <Icon path={mdiLockOutline} size={20} color="faint" />;

  return (
    <Page
      scroll={false}
      title={draft.name.trim() || 'No name yet'}
      subtitle={subtitle}
      right={<IconButton icon={mdiPencilOutline} label="Rename" onPress={() => setOpen('name')} />}
      action={{ ...action, onPress: finish }}
    >
      <FoursomeBoard
        {...{ plan, onChange, listRef, onPressStart }}
        onPressIndex={(player) => setOpen({ player })}
      >
        {extras.notice}
        <Card flush>
          {extras.firstRow}
          {extras.nameNote && (
            <Row
              icon={mdiFormatTitle}
              title={draft.name.trim() || 'No name yet'}
              subtitle={problems.name ?? extras.nameNote}
              danger={!!problems.name}
              onPress={() => setOpen('name')}
            />
          )}
          <Row
            icon={mdiCalendarClock}
            title={teeTimeText(draft.teeTime)}
            subtitle={problems.interval ?? spacing}
            danger={!!problems.interval}
            onPress={() => setOpen('time')}
          />
          {fixed.venue ? (
            <Row icon={mdiGolf} title={fixed.venue} trailing={lock} />
          ) : (
            <CourseChoice
              courseId={draft.courseId}
              teeId={draft.teeId}
              onChange={(courseId, teeId) => onChange({ courseId, teeId })}
            />
          )}
          <Row
            icon={mdiTrophyOutline}
            title={problems.allowance ? game : `${game} · ${typedNumber(draft.allowance)}% handicap`}
            subtitle={gameProblem ?? (draft.format === 'house' ? houseSummary : summary)}
            danger={!!gameProblem}
            {...(fixed.game ? { trailing: lock } : { onPress: () => setOpen('game') })}
          />
        </Card>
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
      {open === 'players' && (
        <PlayersSheet
          {...sheet}
          recent={recent}
          onList={(text) => {
            setPasted(text);
            setOpen('paste');
          }}
        />
      )}
      {open === 'paste' && <PasteSheet {...sheet} text={pasted} onChangeText={setPasted} />}
      {typeof open === 'object' &&
        ('nth' in open ? <StartHoleSheet {...sheet} {...open} /> : <IndexSheet {...sheet} {...open} />)}
      {extras.children}
    </Page>
  );
}
