import * as v from 'valibot';

export const list = v.pipe(
  v.string(),
  v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
);

export const webAddress = (message: string): v.GenericSchema<string, URL> =>
  v.pipe(
    v.string(),
    v.check((text) => /^https?:\/\//i.test(text) && URL.canParse(text), message),
    v.transform((text) => new URL(text)),
  );
