const nothing = async (): Promise<void> => undefined;

/** A browser gives a page no location, and little time, once it is out of sight. */
export const backgroundLocation = {
  isAvailable: false,
  isAllowed: async (): Promise<boolean> => false,
  askPermission: nothing,
  start: nothing,
  stop: nothing,
};
