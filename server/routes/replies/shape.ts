import * as v from 'valibot';

type Agreeing<A, B> = [A, B] extends [B, A] ? unknown : { mustDescribe: B };

type Checked<T, Fields extends v.ObjectEntries> = {
  [Key in keyof Fields]: Key extends keyof T ? Agreeing<v.InferOutput<Fields[Key]>, T[Key]> : never;
};

/** The schema of a type. It does not compile if a field is missing, extra, or wider or narrower than the type's. */
export const shapeOf =
  <T>() =>
  <Fields extends v.ObjectEntries & Record<keyof T, unknown>>(
    fields: Fields & Checked<T, Fields>,
  ): v.ObjectSchema<Fields, undefined> =>
    v.object<Fields>(fields);

export const text = v.string();
export const texts = v.array(text);
export const number = v.number();
export const numbers = v.array(number);
export const numberOrNull = v.nullable(number);
export const moment = v.pipe(text, v.isoTimestamp());
/** True, or left out. */
export const flag = v.optional(v.literal(true));
export const nothing = v.strictObject({});
