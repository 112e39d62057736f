import type { ComponentProps } from 'react';
import type { Action, TextField } from '@/components/common';
import { useAttempt } from '@/hooks/useAttempt';
import { useFields } from '@/hooks/useFields';
import { parseServer } from '@/services/api/serverAddress';
import { sessions } from '@/services/session';

interface ServerField {
  field: ComponentProps<typeof TextField>;
  action: Action;
  choose: (server: string) => void;
}

/** The field for a server's address, and the button that goes there. */
export function useServerField(onChosen?: () => void): ServerField {
  const { typed, field, passes } = useFields({ address: '' });
  const { run, busy } = useAttempt();

  function choose(server: string): void {
    void run(() =>
      sessions.chooseServer(server).then(onChosen, ({ message }) => passes({ address: message })),
    );
  }

  function submit(): void {
    const parsed = parseServer(typed.address);
    if ('problem' in parsed) passes({ address: parsed.problem });
    else choose(parsed.server);
  }

  return {
    field: {
      ...field('address'),
      label: 'Server address',
      hint: 'Such as golf.example.com. Your organiser knows it.',
      inputMode: 'url',
      autoCapitalize: 'none',
      autoCorrect: false,
      onSubmitEditing: submit,
    },
    action: { label: 'Continue', onPress: submit, busy },
    choose,
  };
}
