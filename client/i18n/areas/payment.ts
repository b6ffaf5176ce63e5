import { texts } from '../texts';

export const payment = texts({}, {});
