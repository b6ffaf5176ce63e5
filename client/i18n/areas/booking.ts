import { texts } from '../texts';

export const booking = texts({}, {});
