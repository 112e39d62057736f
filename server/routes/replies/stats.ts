import * as v from 'valibot';
import type {
  CourseFigures,
  MonthFigures,
  PlayedRound,
  PlayerStats,
  Records,
  SeasonStep,
} from '@/golf/stats';
import { card, holeCount } from './courses';
import { moment, number, numberOrNull, shapeOf, text } from './shape';

export const playedRound = shapeOf<PlayedRound>()({
  roundId: text,
  teeTime: moment,
  courseId: text,
  courseName: text,
  card,
  gross: number,
  net: number,
  scoredEveryHole: v.boolean(),
});

const records = shapeOf<Records>()({ bestGross: v.nullable(playedRound), bestNet: v.nullable(playedRound) });

const step = shapeOf<SeasonStep>()({
  roundId: text,
  teeTime: moment,
  netToPar: numberOrNull,
  nineHoleNetToPar: numberOrNull,
  points: number,
  total: number,
});

const month = shapeOf<MonthFigures>()({ month: text, rounds: number, netToPar: number });

const courseFigures = shapeOf<CourseFigures>()({
  courseId: text,
  courseName: text,
  holes: holeCount,
  rounds: number,
  averageGross: number,
  averageNet: number,
  ...records.entries,
});

export const stats = shapeOf<PlayerStats>()({
  rounds: number,
  indexRounds: number,
  estimatedIndex: numberOrNull,
  trajectory: v.array(step),
  months: v.array(month),
  nineHoleMonths: v.array(month),
  courses: v.array(courseFigures),
  records: v.object({ eighteen: records, nine: records }),
});
