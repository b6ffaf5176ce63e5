const nothing = (): void => undefined;

/** A browser can only buzz, which is too coarse for a tap. */
export const haptics = { select: nothing, submit: nothing };
