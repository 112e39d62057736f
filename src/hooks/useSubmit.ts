import { useCallback } from 'react';
import type { CommandBody, CommandType } from '@/contract/commands';
import { Refusal } from '@/contract/refusal';
import { useSession } from './session';
import { toast } from './useToast';

/** Runs a local change and shows why if it is refused. Returns whether it was made. */
export function tryChange(change: () => void): boolean {
  try {
    change();
    return true;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    toast(error.message);
    return false;
  }
}

type Submit = <Type extends CommandType>(type: Type, targetId: string, body: CommandBody<Type>) => boolean;

export function useSubmit(): Submit {
  const { store } = useSession();
  return useCallback<Submit>((type, id, body) => tryChange(() => store.submit(type, id, body)), [store]);
}
