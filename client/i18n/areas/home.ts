import { texts } from '../texts';

export const home = texts({}, {});
