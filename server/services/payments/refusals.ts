import type { TripRow } from '../../db/schema/trips';
import { Refusal } from '../../refusal';

const isSettled = ({ paymentStatus }: TripRow): boolean =>
  paymentStatus === 'paid' || paymentStatus === 'cash_collected';

/** Why there is nothing to pay, collect or settle on this trip. */
export const notPayable = (trip: TripRow): Refusal =>
  isSettled(trip)
    ? new Refusal(409, 'already_paid', { en: 'This trip is already paid.', es: 'Este viaje ya está pagado.' })
    : new Refusal(409, 'nothing_to_pay', {
        en: 'This trip has no fare to pay right now.',
        es: 'Este viaje no tiene una tarifa por pagar en este momento.',
      });

export const paidByCard = (): Refusal =>
  new Refusal(409, 'card_trip', {
    en: 'The passenger is paying by card. Take no cash.',
    es: 'El pasajero paga con tarjeta. No cobres en efectivo.',
  });

export const providerDown = (): Refusal =>
  new Refusal(503, 'checkout_unavailable', {
    en: 'The card service is not answering. Try again, or pay in cash.',
    es: 'El servicio de tarjetas no responde. Inténtalo de nuevo o paga en efectivo.',
  });

export const badSignature = (): Refusal =>
  new Refusal(400, 'bad_signature', {
    en: "The webhook's signature is wrong, or its timestamp is more than 5 minutes off.",
    es: 'La firma del webhook es incorrecta o su hora difiere en más de 5 minutos.',
  });

export const wrongAmount = (): Refusal =>
  new Refusal(422, 'wrong_amount', {
    en: 'That is not the amount and currency that this checkout was opened for.',
    es: 'Ese no es el importe ni la moneda con que se abrió este pago.',
  });
