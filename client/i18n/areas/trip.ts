import { texts } from '../texts';

export const trip = texts(
  {
    cancelled: {
      driver_cancelled: 'The driver cancelled this trip.',
      driver_silent: 'We lost contact with the driver, so we cancelled this trip.',
      closed_by_office: 'The office cancelled this trip.',
    },
  },
  {
    cancelled: {
      driver_cancelled: 'El conductor canceló este viaje.',
      driver_silent: 'Perdimos el contacto con el conductor y cancelamos este viaje.',
      closed_by_office: 'La central canceló este viaje.',
    },
  },
);
