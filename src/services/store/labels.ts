import { type Command, commandRules } from '@/contract/commands';
import { nameIn } from '@/contract/players';
import { itemOf } from './changes';
import type { Records } from './records';

function actionOf(command: Command, records: Records): string {
  if (command.type !== 'enterScores') return commandRules[command.type].label;
  const item = itemOf({ command })!;
  const round = records.rounds[command.targetId];
  const nameOf = (key: string): string => nameIn(round, key) ?? 'A player';
  if ('playerKey' in item) {
    return `${nameOf(item.playerKey)}, hole ${item.hole}: ${item.pickedUp ? 'picked up' : (item.strokes ?? 'cleared')}`;
  }
  if ('awardId' in item) {
    const award = round.awards.find(({ id }) => id === item.awardId)?.name ?? 'An award';
    return `${award}, hole ${item.hole}: ${item.given ? 'to' : 'taken back from'} ${nameOf(item.holderKey)}`;
  }
  return `Wolf, hole ${item.hole}: ${item.partnerKey ? `with ${nameOf(item.partnerKey)}` : 'alone'}`;
}

/** "Ben, hole 7: 5 · Saturday League 12". */
export function labelOf(command: Command, records: Records): string {
  const tables = {
    profile: undefined,
    course: records.courses,
    group: records.groups,
    round: records.rounds,
  };
  const target = tables[commandRules[command.type].target]?.[command.targetId] ?? command.body;
  return actionOf(command, records) + ('name' in target ? ` · ${target.name}` : '');
}
