import { texts } from '../texts';

export const history = texts(
  {
    title: 'Your trips',
    empty: 'No trips yet',
    emptyHint: 'Your rides and their receipts will be kept here.',
    noCharge: 'No charge',
    owed: 'To pay',
    roundTrip: 'Round trip',
  },
  {
    title: 'Tus viajes',
    empty: 'Aún no tienes viajes',
    emptyHint: 'Aquí se guardarán tus viajes y sus recibos.',
    noCharge: 'Sin cargo',
    owed: 'Por pagar',
    roundTrip: 'Ida y vuelta',
  },
);
