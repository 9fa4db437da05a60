import type { ServerEvent } from '@domivo/domain';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/**
 * Calls `listener` for each server event of `type`. `ready` reports a
 * reconnection, before which events can have been missed. To refetch a query,
 * use services/eventTags.ts.
 */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const { serverEvents } = useRuntime();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) {
      listener(event as EventOfType<Type>);
    }
  });
  useEffect(
    () => serverEvents.subscribe(event => handleEvent(event)),
    [serverEvents],
  );
}
