import { mdiDeleteOutline } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Sheet, Tabs } from '@/components/common';
import type { Round } from '@/contract/records';
import { formats } from '@/golf/formats';
import { gameName } from '@/golf/gameName';
import type { Draft } from '@/presenters/setup/draft';
import { newId } from '@/services/ids';
import { AwardList } from './AwardList';
import type { Extra, FormSheetProps } from './form';
import { GameSettings } from './GameSettings';
import { SideGameOffers } from './SideGameOffers';

const TABS = [
  { value: 'sideGames', label: 'Side games' },
  { value: 'awards', label: 'Awards' },
] as const;

interface Props extends FormSheetProps {
  extra: Extra;
  recent: Round[];
  doneLabel?: string;
  /** Goes beneath the fields. */
  children?: ReactNode;
  /** Ends the sheet, with one last change where a single tap both makes it and finishes. */
  onDone: (changes?: Partial<Draft>) => void;
}

/** What is played beside the main game. */
export function ExtrasSheet({
  extra,
  plan,
  recent,
  doneLabel = 'Done',
  onChange,
  onDone,
  onClose,
  children,
}: Props): ReactElement {
  const [tab, setTab] = useState(extra === 'awards' ? extra : TABS[0].value);
  const { sideGames } = plan.draft;
  const sheet = { onClose, action: { label: doneLabel, onPress: () => onDone() } };
  const game = typeof extra === 'object' && sideGames.find(({ id }) => id === extra.gameId);

  if (game) {
    return (
      <Sheet {...sheet} title={gameName(game)} subtitle={formats[game.format].summary}>
        <GameSettings
          {...{ plan, game, onChange }}
          path={`sideGames.${sideGames.indexOf(game)}.`}
          onGame={(terms) =>
            onChange({ sideGames: sideGames.map((each) => (each === game ? { ...game, ...terms } : each)) })
          }
        />
        {children}
        <Button
          variant="danger"
          icon={mdiDeleteOutline}
          label="Remove this game"
          onPress={() => onDone({ sideGames: sideGames.filter((each) => each !== game) })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      tall
      title="On the side"
      subtitle={tab === 'awards' ? 'Given on the scorecard.' : 'Played on the same scores.'}
      pinned={<Tabs label="On the side" options={[...TABS]} value={tab} onChange={setTab} />}
    >
      {tab === 'awards' ? (
        <AwardList {...{ plan, onChange }} />
      ) : (
        <SideGameOffers
          {...{ plan, recent }}
          onAdd={(terms) => onDone({ sideGames: [...sideGames, { ...terms, id: newId() }] })}
        />
      )}
      {children}
    </Sheet>
  );
}
