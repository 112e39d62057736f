import { mdiCalendarClock, mdiFormatTitle } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Card, Row } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { teeTimeText } from '@/presenters/agenda/times';
import { playedCard } from '@/presenters/setup/plan';
import { spacingText, titleOf } from '@/presenters/setup/wording';
import type { FormProps, OpenSheet } from './form';
import { GameRows } from './GameRows';
import { NineChoice } from './NineChoice';

interface Props extends FormProps {
  /** Gives the name a row, with this beneath it. */
  nameNote?: string;
  /** The course picker is open. */
  picking: boolean;
  onOpen: (sheet: OpenSheet | undefined) => void;
  /** The first row. */
  children: ReactNode;
}

/** When, where and what is played, a row each. A row shows its own problem. */
export function SettingsCard({ plan, onChange, nameNote, picking, onOpen, children }: Props): ReactElement {
  const { draft, problems } = plan;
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
        subtitle={problems.teeIntervalMinutes ?? spacingText(plan)}
        danger={!!problems.teeIntervalMinutes}
        onPress={() => onOpen('time')}
      />
      <CourseChoice
        venue={draft}
        card={playedCard(plan)}
        onChange={onChange}
        picking={picking}
        onPicking={(on) => onOpen(on ? 'course' : undefined)}
      />
      <NineChoice {...{ plan, onChange }} />
      <GameRows
        round={draft}
        problems={problems}
        onOpenMain={() => onOpen('game')}
        onOpenExtra={(extra) => onOpen({ extra })}
      />
    </Card>
  );
}
