import { useAction } from './useAction';
import { useServices } from './useServices';

/** `useAction` for a destructive `action`, run only after the user confirms `question`. */
export function useConfirmedAction(question, action) {
  const { notices } = useServices();
  return useAction(async () => {
    if (await notices.ask({ destructive: true, ...question })) await action();
  });
}
