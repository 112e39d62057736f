import { useState } from 'react';

type Problems = Record<string, string | undefined>;

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

interface Fields<Name extends string> {
  typed: Record<Name, string>;
  /** The props of one text field. Typing clears its problem. */
  field: (name: Name) => FieldProps;
  /** Shows each problem beside its field, and says whether there were none. */
  passes: (problems: Problems) => boolean;
}

/** The text of a small form. */
export function useFields<Name extends string>(initial: Record<Name, string>): Fields<Name> {
  const [typed, setTyped] = useState(initial);
  const [problems, setProblems] = useState<Problems>({});
  return {
    typed,
    field: (name) => ({
      value: typed[name],
      error: problems[name],
      onChangeText(text) {
        setTyped((before) => ({ ...before, [name]: text }));
        setProblems((before) => ({ ...before, [name]: undefined }));
      },
    }),
    passes(found) {
      setProblems(found);
      return Object.values(found).every((problem) => problem === undefined);
    },
  };
}
