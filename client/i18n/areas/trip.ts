import { texts } from '../texts';

export const trip = texts({}, {});
