import type { MessageTarget, PushMessage } from './pushService';

/** In a browser, messages are toasts only. */
export const notifications = {
  isAway: (): boolean => false,
  askPermission: (): void => undefined,
  show: (_message: PushMessage): void => undefined,
  clear: (): void => undefined,
  onTap:
    (_open: (target: MessageTarget) => void): (() => void) =>
    () =>
      undefined,
};
