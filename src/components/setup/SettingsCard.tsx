import { mdiCalendarClock, mdiFormatTitle, mdiTrophyOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Card, Row } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { teeTimeText } from '@/components/round/wording';
import { formats } from '@/golf/formats';
import { counted } from '@/golf/words';
import { problemAt } from '@/presenters/setup/plan';
import type { FormProps, SheetName } from './form';
import { gameWording, titleOf } from './wording';

interface Props extends FormProps {
  /** Gives the name a row, with this beneath it. */
  nameNote?: string;
  /** The course picker is open. */
  picking: boolean;
  onOpen: (sheet: SheetName | undefined) => void;
  /** The first row. */
  children: ReactNode;
}

/** When, where and what is played, a row each. A row shows its own problem. */
export function SettingsCard({ plan, onChange, nameNote, picking, onOpen, children }: Props): ReactElement {
  const { draft, problems } = plan;
  const spacing = draft.shotgun
    ? 'Shotgun start'
    : `${counted(draft.teeIntervalMinutes, 'minute')} between foursomes`;
  const gameProblem = problemAt(problems, 'allowancePct', 'houseRules');
  const game = gameProblem
    ? { title: formats[draft.format].name, subtitle: gameProblem, danger: true }
    : gameWording(draft);

  return (
    <Card flush>
      {children}
      {nameNote && (
        <Row
          icon={mdiFormatTitle}
          title={titleOf(draft)}
          subtitle={problems.name ?? nameNote}
          danger={!!problems.name}
          onPress={() => onOpen('name')}
        />
      )}
      <Row
        icon={mdiCalendarClock}
        title={teeTimeText(draft.teeTime)}
        subtitle={problems.teeIntervalMinutes ?? spacing}
        danger={!!problems.teeIntervalMinutes}
        onPress={() => onOpen('time')}
      />
      <CourseChoice
        venue={draft}
        onChange={onChange}
        picking={picking}
        onPicking={(on) => onOpen(on ? 'course' : undefined)}
      />
      <Row icon={mdiTrophyOutline} {...game} onPress={() => onOpen('game')} />
    </Card>
  );
}
