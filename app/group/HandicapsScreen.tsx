import { useState, type ReactElement } from 'react';
import { Card, CardList, Notice, Page, Row, Text } from '@/components/common';
import { GroupGate } from '@/components/group/GroupGate';
import { GroupIndexSheet } from '@/components/league/GroupIndexSheet';
import { HandicapRulesSheet } from '@/components/league/HandicapRulesSheet';
import { HandicapSwitch } from '@/components/league/HandicapSwitch';
import { usualPlayers } from '@/contract/players';
import type { Group, UsualPlayer } from '@/contract/records';
import { inNameOrder } from '@/golf/names';
import { formatIndex } from '@/golf/notation';
import type { ScreenProps } from '@/hooks/routes';
import { useGroupIndexes } from '@/hooks/useLeague';
import { useMay } from '@/hooks/useMay';
import { handicapRulesText } from '@/presenters/league/indexMoves';
import { confined } from '@/theme';

function HandicapsPage({ group }: { group: Group }): ReactElement {
  const rules = group.handicaps;
  const mayChange = useMay('editGroup', { group });
  const indexes = useGroupIndexes(group);
  const players = inNameOrder(usualPlayers(group));
  /** "rules", or a player's key. */
  const [open, setOpen] = useState<string>();
  const opened = players.find(({ playerKey }) => playerKey === open);
  const onClose = (): void => setOpen(undefined);

  function sourceOf({ playerKey, fixedIndex }: UsualPlayer): string {
    if (!indexes.has(playerKey)) return rules ? 'As listed: too few cards so far' : 'As listed';
    return fixedIndex === undefined ? 'From the group’s cards' : 'Overridden by an admin';
  }
  const header = mayChange ? (
    <Card flush>
      <HandicapSwitch group={group} />
      {rules && <Row title="Which cards count" onPress={() => setOpen('rules')} />}
    </Card>
  ) : (
    <Notice
      message={
        rules
          ? `${handicapRulesText(rules)}.`
          : 'An admin can have the group keep its own handicaps, from the cards played here.'
      }
    />
  );

  return (
    <Page title="Handicaps" subtitle={group.name} scroll={false}>
      <CardList items={players} keyOf={(player) => player.playerKey} header={header}>
        {(player) => (
          <Row
            title={player.name}
            subtitle={sourceOf(player)}
            onPress={rules ? () => setOpen(player.playerKey) : undefined}
            trailing={
              <Text {...confined} variant="title" tabular>
                {formatIndex(indexes.get(player.playerKey) ?? player.handicapIndex) || 'None'}
              </Text>
            }
          />
        )}
      </CardList>
      {rules && open === 'rules' && <HandicapRulesSheet groupId={group.id} {...{ rules, onClose }} />}
      {opened && <GroupIndexSheet {...{ group, onClose }} player={opened} mayOverride={mayChange} />}
    </Page>
  );
}

export function HandicapsScreen({ route }: ScreenProps<'Handicaps'>): ReactElement {
  return <GroupGate id={route.params.id}>{(group) => <HandicapsPage group={group} />}</GroupGate>;
}
