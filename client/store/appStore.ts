import { createAppStore } from '.';

/** Outside React, because the background location task runs with no screen mounted. */
export const appStore = createAppStore();
