import type { Group, Round } from '@/contract/records';
import { groupSeason } from '@/contract/season';
import { formatPoints, formatRank } from '@/golf/notation';
import { BLANK_WIDGET, type WidgetContent, type WidgetEntry } from '@/services/device/widgetContent';
import type { Records } from '@/services/store/records';
import { type Agenda, agendaOf, lapsesAt, nextRound, ownTeeTime } from '../agenda/agenda';
import { teeTimeText } from '../agenda/times';

const LEADERS = 3;
const MOST_ENTRIES = 5;

/** The race of the next round's group or, failing that, of the group that played last. */
function seasonOf({ groups, rounds }: Records, { played }: Agenda, next?: Round): Partial<WidgetContent> {
  const groupId = next?.groupId ?? played.find((round) => round.groupId)?.groupId;
  const group: Group | undefined = groups[groupId ?? ''];
  if (!group) return {};
  const { year, rows } = groupSeason(group, Object.values(rounds));
  const leaders = rows.slice(0, LEADERS).map(({ rank, tied, name, points }) => ({
    player: `${formatRank(rank, tied)} ${name}`,
    points: formatPoints(points),
  }));
  return leaders.length > 0 ? { season: `${year} · ${group.name}`, leaders } : {};
}

/** What the widget shows now and as each next round passes, so that it stays right while the app is shut. */
export function widgetTimeline(records: Records, now: number, trimmed = false): WidgetEntry[] {
  const agenda = agendaOf(Object.values(records.rounds));
  const timeline: WidgetEntry[] = [];
  let from: number | undefined;
  while (timeline.length < MOST_ENTRIES) {
    const next = nextRound(agenda, records.profile.id, from ?? now);
    const round = next && {
      title: next.name,
      details: [teeTimeText(ownTeeTime(next, records.profile.id)), next.courseName],
      path: `/round/${next.id}`,
    };
    const season = trimmed ? {} : seasonOf(records, agenda, next);
    timeline.push({
      from,
      content: { ...BLANK_WIDGET, heading: 'Next round', title: 'Nothing planned', ...round, ...season },
    });
    if (!next) break;
    from = lapsesAt(next);
  }
  return timeline;
}
