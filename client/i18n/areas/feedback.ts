import { texts } from '../texts';

export const feedback = texts({}, {});
