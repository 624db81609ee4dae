import { useRef } from 'react';

import type { CommandInput, CommandOutput } from '@/domain/commands';
import type { userCommands } from '@/domain/commands/userCommands';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/ServicesContext';

type ExecuteUserCommand = <Name extends keyof typeof userCommands>(
  name: Name,
  input: CommandInput<Name>,
) => Promise<CommandOutput<Name>>;

/** Returns a function that executes a command online and pulls its effect into the store. */
export function useUserCommands(): ExecuteUserCommand {
  const { commands, createId } = useServices();
  const { sync } = useSession();
  // A call whose response was lost may have been applied, so its repeat must carry the same opId.
  const unconfirmedCallRef = useRef<{ callKey: string; opId: string }>(null);

  return async (name, input) => {
    const callKey = JSON.stringify([name, input]);
    if (unconfirmedCallRef.current?.callKey !== callKey)
      unconfirmedCallRef.current = { callKey, opId: createId() };
    const output = await commands.execute(name, input, unconfirmedCallRef.current.opId);
    unconfirmedCallRef.current = null;
    await sync.requestCycle();
    return output;
  };
}
