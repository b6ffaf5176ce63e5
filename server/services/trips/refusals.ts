import type { Money } from '@shared/fare';
import { RULES } from '@shared/rules';
import type { TripStatus } from '@shared/tripStatus';

import { Refusal } from '../../refusal';

export const tooClose = (): Refusal =>
  new Refusal(422, 'too_close', {
    en: `Pickup and destination must be at least ${RULES.minTripKm * 1000} m apart.`,
    es: `El origen y el destino deben estar al menos a ${RULES.minTripKm * 1000} m.`,
  });

export const tooFar = (): Refusal =>
  new Refusal(422, 'too_far', {
    en: `That route is longer than ${RULES.maxLegKm} km. Choose a closer destination.`,
    es: `Esa ruta supera los ${RULES.maxLegKm} km. Elige un destino más cercano.`,
  });

export const noRoute = (): Refusal =>
  new Refusal(422, 'no_route', {
    en: 'We found no road between those two places.',
    es: 'No encontramos un camino entre esos dos lugares.',
  });

export const nameRequired = (): Refusal =>
  new Refusal(422, 'name_required', {
    en: 'Add your name to your profile before booking.',
    es: 'Agrega tu nombre a tu perfil antes de pedir un taxi.',
  });

export const cashOnly = (): Refusal =>
  new Refusal(422, 'card_unavailable', {
    en: 'Card payment is not available. Choose cash.',
    es: 'El pago con tarjeta no está disponible. Elige efectivo.',
  });

export const keyReused = (): Refusal =>
  new Refusal(422, 'idempotency_key_reused', {
    en: 'That Idempotency-Key was already used for a different booking.',
    es: 'Esa Idempotency-Key ya se usó para otra solicitud.',
  });

export const activeTrip = (tripId: string): Refusal =>
  new Refusal(
    409,
    'active_trip',
    { en: 'You already have a trip under way.', es: 'Ya tienes un viaje en curso.' },
    { tripId },
  );

export const unpaidTrip = (tripId: string): Refusal =>
  new Refusal(
    409,
    'unpaid_trip',
    {
      en: 'Pay for your last trip, or switch it to cash, before booking another.',
      es: 'Paga tu último viaje, o cámbialo a efectivo, antes de pedir otro.',
    },
    { tripId },
  );

export const fareChanged = (estFare: Money, currency: string): Refusal =>
  new Refusal(
    409,
    'fare_changed',
    {
      en: `The fare is now ${estFare} ${currency}. Check it and request again.`,
      es: `La tarifa ahora es de ${estFare} ${currency}. Revísala y vuelve a pedir.`,
    },
    { estFare },
  );

export const feeChanged = (cancelFee: Money, currency: string): Refusal =>
  new Refusal(
    409,
    'fee_changed',
    {
      en: `Cancelling now costs ${cancelFee} ${currency}. Confirm again to cancel.`,
      es: `Cancelar ahora cuesta ${cancelFee} ${currency}. Confirma de nuevo para cancelar.`,
    },
    { cancelFee },
  );

export const tripEnded = (): Refusal =>
  new Refusal(409, 'trip_ended', { en: 'This trip has already ended.', es: 'Este viaje ya terminó.' });

export const rideStarted = (): Refusal =>
  new Refusal(409, 'ride_started', {
    en: 'The ride has started, so it can no longer be cancelled.',
    es: 'El viaje ya comenzó y no se puede cancelar.',
  });

export const offerGone = (): Refusal =>
  new Refusal(409, 'offer_gone', { en: 'That offer no longer stands.', es: 'Esa oferta ya no está vigente.' });

export const outOfTurn = (tripStatus: TripStatus): Refusal =>
  new Refusal(
    409,
    'out_of_turn',
    {
      en: 'That step is not possible at this point of the trip.',
      es: 'Ese paso no es posible en este punto del viaje.',
    },
    { tripStatus },
  );

export const distanceSlip = (maxKm: number): Refusal =>
  new Refusal(
    422,
    'implausible_distance',
    {
      en: `That distance looks like a slip: this trip allows up to ${maxKm} km.`,
      es: `Esa distancia parece un error: este viaje admite hasta ${maxKm} km.`,
    },
    { field: 'distanceKm' },
  );

export const waitSlip = (maxMinutes: number): Refusal =>
  new Refusal(
    422,
    'implausible_wait',
    {
      en: `That wait looks like a slip. Report the actual wait, up to ${maxMinutes} min.`,
      es: `Esa espera parece un error. Indica la espera real, de hasta ${maxMinutes} min.`,
    },
    { field: 'waitMinutes' },
  );
