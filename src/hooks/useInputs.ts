import { useState } from 'react';
import type { TextInput } from 'react-native';

export interface Inputs {
  refOf: (name: string) => (input: TextInput | null) => void;
  focus: (name: string) => void;
}

/** Lets a form move the cursor to any of its inputs by name. */
export function useInputs(): Inputs {
  return useState((): Inputs => {
    const inputs = new Map<string, TextInput | null>();
    return {
      refOf: (name) => (input) => void inputs.set(name, input),
      focus: (name) => inputs.get(name)?.focus(),
    };
  })[0];
}
