import { texts } from '../texts';

export const booking = texts({ rideTo: 'Ride to {{place}}' }, { rideTo: 'Ir a {{place}}' });
