import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';
import { TextField } from '@/components/common';

/** A number pad has no plus sign, which a plus index needs. */
const keyboardType = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' } as const);

export const OPTIONAL_INDEX = 'Optional. Write a plus index as +2.2.';

export function IndexField(props: Partial<ComponentProps<typeof TextField>>): ReactElement {
  return <TextField label="Handicap index" keyboardType={keyboardType} autoComplete="off" {...props} />;
}
