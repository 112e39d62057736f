import * as v from 'valibot';
import { LIMITS } from '../limits';
import { line, numberBetween, uuid } from './fields';

// Ranges are left to the course rules, whose messages name the hole.
const perHole = v.pipe(v.array(v.number()), v.maxLength(18, 'A card has at most 18 holes.'));

const rating = v.number('Enter the course rating, such as 71.2.');
const slope = v.number('Enter the slope, such as 128.');

/** Null says the same as leaving it out. */
const ifAny = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((given) => given ?? undefined),
    ),
  );

export const teeSchema = v.object({
  id: uuid,
  name: line('a name for the tees', LIMITS.name),
  rating: ifAny(rating),
  slope: ifAny(slope),
  par: ifAny(perHole),
  strokeIndex: ifAny(perHole),
  front: ifAny(v.object({ rating, slope })),
  back: ifAny(v.object({ rating, slope })),
});

export const teeChoiceSchema = v.object({ id: uuid });

export const courseDetailsSchema = v.object({
  name: line('the course’s name', LIMITS.name),
  town: line('the town', LIMITS.name),
  lat: v.nullish(numberBetween(-90, 90, 'Latitude runs from −90 to 90.'), null),
  lon: v.nullish(numberBetween(-180, 180, 'Longitude runs from −180 to 180.'), null),
  holes: v.picklist([9, 18], 'A course has 9 or 18 holes.'),
  par: perHole,
  strokeIndex: perHole,
  tees: v.pipe(
    v.array(teeSchema),
    v.nonEmpty('Add at least one set of tees.'),
    v.maxLength(LIMITS.teesFromEveryone, `A course has at most ${LIMITS.teesFromEveryone} sets of tees.`),
  ),
});

export const newCourseSchema = v.object({ id: uuid, ...courseDetailsSchema.entries });
