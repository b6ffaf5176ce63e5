const KEY = 'taxi.token';

/** A browser has no secure store. The page's content security policy is what guards this key. */
export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
