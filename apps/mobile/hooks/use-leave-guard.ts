import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing } from '@/lib/device/closing-question';
import { useStack } from './use-go';

/** While `watching`, calls `ask` in place of any way off this screen that would lose typing. */
export function useLeaveGuard(
  watching: boolean,
  wouldLoseTyping: () => boolean,
  ask: (leaving: NavigationAction) => void,
): void {
  const stack = useStack();
  usePreventRemove(watching, ({ data: { action } }) =>
    wouldLoseTyping() ? ask(action) : stack.dispatch(action),
  );
  useEffect(
    () => (watching ? askBeforeClosing(wouldLoseTyping) : undefined),
    [watching, wouldLoseTyping],
  );
}
