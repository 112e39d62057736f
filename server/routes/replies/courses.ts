import * as v from 'valibot';
import { type Course, type Tee, type Weather, WEATHER_SYMBOLS } from '@/contract/records';
import type { Card, Rating } from '@/golf/types';
import { flag, moment, number, numberOrNull, numbers, shapeOf, text } from './shape';

export const holeCount = v.picklist([9, 18]);

const rating = shapeOf<Rating>()({ rating: number, slope: number });
const printed = v.object({ ...rating.entries, par: numbers, strokeIndex: numbers });
const nines = { front: v.optional(rating), back: v.optional(rating) };

export const card = shapeOf<Card>()({ holes: holeCount, ...printed.entries, ...nines, unrated: flag });

export const tee = shapeOf<Tee>()({
  id: text,
  courseId: text,
  name: text,
  ...v.partial(printed).entries,
  ...nines,
  addedBy: v.optional(text),
});

export const course = shapeOf<Course>()({
  id: text,
  name: text,
  town: text,
  lat: numberOrNull,
  lon: numberOrNull,
  holes: holeCount,
  par: numbers,
  strokeIndex: numbers,
  tees: v.array(tee),
  createdBy: text,
  deleted: flag,
  deletedTees: v.optional(v.array(tee)),
});

const weather = shapeOf<Weather>()({
  tempC: number,
  precipProb: numberOrNull,
  symbol: v.picklist(WEATHER_SYMBOLS),
  loadedAt: v.optional(moment),
});

export const forecast = v.variant('status', [
  v.object({ status: v.literal('available'), ...weather.entries }),
  v.object({ status: v.picklist(['not_available_yet', 'no_data']) }),
]);
