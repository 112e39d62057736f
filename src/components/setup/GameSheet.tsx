import { useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Heading, pageContent, scrolling, Sheet } from '@/components/common';
import type { Round } from '@/contract/records';
import type { FormatId } from '@/golf/formats';
import { formatChoices, type GameTerms, withMainGame } from '@/presenters/setup/games';
import type { FormSheetProps } from './form';
import { FormatList } from './FormatList';
import { GameSettings } from './GameSettings';

/** The main game with its settings, and beneath them the formats that it could be instead. */
export function GameSheet({
  plan,
  recent,
  onChange,
  onClose,
}: FormSheetProps & { recent: Round[] }): ReactElement {
  const { draft } = plan;
  const list = useRef<ScrollView>(null);
  // Each format is fitted to the draft as it was, so that trying one and going back changes nothing.
  const [before] = useState(draft);
  const choices = formatChoices(plan, recent);
  const onGame = (terms: Partial<GameTerms>) => onChange(withMainGame(plan, before.foursomes, terms));

  function choose(format: FormatId) {
    if (format === draft.format) return;
    onGame({ format, options: format === before.format ? before.options : {} });
    list.current?.scrollTo({ y: 0 });
  }

  return (
    <Sheet scroll={false} title="Game" onClose={onClose} action={{ label: 'Done', onPress: onClose }}>
      <ScrollView {...scrolling} ref={list} contentContainerStyle={pageContent}>
        <FormatList
          options={choices.filter(({ id }) => id === draft.format)}
          value={draft.format}
          onChange={choose}
        />
        <GameSettings {...{ plan, onChange, onGame }} game={draft} />
        <Heading title="Other games" />
        <FormatList
          label="Other games"
          options={choices.filter(({ id }) => id !== draft.format)}
          value={draft.format}
          onChange={choose}
        />
      </ScrollView>
    </Sheet>
  );
}
