import { mdiCalendarClock, mdiFormatTitle, mdiGolf, mdiLockOutline, mdiTrophyOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Card, Icon, Row } from '@/components/common';
import { CourseChoice } from '@/components/course/CourseChoice';
import { teeTimeText } from '@/components/round/wording';
import { formats } from '@/golf/formats';
import { counted } from '@/golf/words';
import { gameIn, isShotgun, typedNumber } from '@/presenters/setup/draft';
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
  const { draft, problems, fixed } = plan;
  const spacing = isShotgun(draft)
    ? 'Shotgun start'
    : `${counted(typedNumber(draft.interval), 'minute')} between foursomes`;
  const gameProblem = problems.allowance ?? problems.holeWinPts ?? problems.birdiePts;
  const game = gameProblem
    ? { title: formats[draft.format].name, subtitle: gameProblem, danger: true }
    : gameWording(gameIn(draft));
  const lock = <Icon path={mdiLockOutline} size={20} color="faint" />;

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
        subtitle={problems.interval ?? spacing}
        danger={!!problems.interval}
        onPress={() => onOpen('time')}
      />
      {fixed.venue ? (
        <Row icon={mdiGolf} title={fixed.venue} trailing={lock} />
      ) : (
        <CourseChoice
          venue={draft}
          onChange={onChange}
          picking={picking}
          onPicking={(on) => onOpen(on ? 'course' : undefined)}
        />
      )}
      <Row
        icon={mdiTrophyOutline}
        {...game}
        {...(fixed.game ? { trailing: lock } : { onPress: () => onOpen('game') })}
      />
    </Card>
  );
}
