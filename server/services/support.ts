import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { SupportTicket } from '@shared/contract/support';

import type { Db } from '../db/database';
import { tickets } from '../db/schema/feedback';
import { trips } from '../db/schema/trips';
import { found, notFound, Refusal } from '../refusal';
import { lockUser } from './accounts/lockUser';
import type { Context } from './context';
import { recordId } from './ids';
import { type PageRequest, readPage } from './paging';

const MAX_OPEN_TICKETS = 20;
const MAX_REPLIES = 100;

type TicketRow = typeof tickets.$inferSelect;
type NewTicket = Pick<SupportTicket, 'subject' | 'message'> & { tripId?: string | null };

const ticketClosed = (): Refusal =>
  new Refusal(409, 'ticket_closed', {
    en: 'This conversation is closed. Send a new message instead.',
    es: 'Esta conversación está cerrada. Envía un mensaje nuevo.',
  });

const tooManyReplies = (): Refusal =>
  new Refusal(422, 'too_many_replies', {
    en: `A conversation holds up to ${MAX_REPLIES} replies. Send a new message instead.`,
    es: `Una conversación admite hasta ${MAX_REPLIES} respuestas. Envía un mensaje nuevo.`,
  });

const tooManyTickets = (): Refusal =>
  new Refusal(422, 'too_many_tickets', {
    en: `You have ${MAX_OPEN_TICKETS} messages waiting for an answer. Add to one of those instead.`,
    es: `Tienes ${MAX_OPEN_TICKETS} mensajes esperando respuesta. Responde en uno de ellos.`,
  });

const toTicket = (row: TicketRow): SupportTicket => ({ ...row, createdAt: row.createdAt.toISOString() });

export interface Support {
  open(passengerId: string, ticket: NewTicket): Promise<SupportTicket>;
  list(
    filter: { passengerId?: string; status?: SupportTicket['status'] },
    page: PageRequest,
  ): Promise<{ tickets: SupportTicket[]; nextCursor: string | null }>;
  /** From the passenger if one is given, else from the administrator. */
  reply(id: string, text: string, passengerId?: string): Promise<SupportTicket>;
  close(id: string): Promise<SupportTicket>;
}

const ownedBy = (passengerId?: string): SQL | undefined =>
  passengerId ? eq(tickets.passengerId, passengerId) : undefined;

async function change(db: Db, id: string, changes: Partial<TicketRow>): Promise<SupportTicket> {
  const [row] = await db
    .update(tickets)
    .set(changes)
    .where(eq(tickets.id, recordId(id)))
    .returning();
  return toTicket(found(row));
}

/** Sending the same words again, as after a lost answer, adds nothing. */
export function createSupport({ db, clock }: Context): Support {
  return {
    open: (passengerId, { subject, message, tripId: typedTripId }) =>
      db.transaction(async (transaction) => {
        await lockUser(transaction, passengerId);
        const tripId = typedTripId ? recordId(typedTripId) : null;
        if (
          tripId &&
          !(await transaction.$count(trips, and(eq(trips.id, tripId), eq(trips.passengerId, passengerId))))
        ) {
          throw notFound();
        }
        const waiting = await transaction
          .select()
          .from(tickets)
          .where(and(ownedBy(passengerId), eq(tickets.status, 'open')))
          .orderBy(desc(tickets.createdAt));
        const same = waiting.find((row) => row.message === message && row.subject === subject && row.tripId === tripId);
        if (same) return toTicket(same);
        if (waiting.length >= MAX_OPEN_TICKETS) throw tooManyTickets();

        const values = { passengerId, subject, message, tripId, createdAt: clock.now() };
        const [row] = await transaction.insert(tickets).values(values).returning();
        return toTicket(found(row));
      }),

    async list({ passengerId, status }, page) {
      const { rows, nextCursor } = await readPage<TicketRow>(
        page,
        { time: tickets.createdAt, id: tickets.id, of: (row) => [row.createdAt, row.id] },
        ({ where, orderBy, limit }) =>
          db
            .select()
            .from(tickets)
            .where(and(ownedBy(passengerId), status && eq(tickets.status, status), where))
            .orderBy(...orderBy)
            .limit(limit),
      );
      return { tickets: rows.map(toTicket), nextCursor };
    },

    reply: (id, text, passengerId) =>
      db.transaction(async (transaction) => {
        if (passengerId) await lockUser(transaction, passengerId);
        const [row] = await transaction
          .select()
          .from(tickets)
          .where(and(eq(tickets.id, recordId(id)), ownedBy(passengerId)))
          .for('update');
        const ticket = found(row);
        const from = passengerId ? 'passenger' : 'admin';
        const last = ticket.replies.at(-1);
        if (ticket.status === 'closed') throw ticketClosed();
        if (last?.from === from && last.text === text) return toTicket(ticket);
        if (ticket.replies.length >= MAX_REPLIES) throw tooManyReplies();

        return change(transaction, id, {
          status: passengerId ? 'open' : 'answered',
          replies: [...ticket.replies, { from, text, at: clock.now().toISOString() }],
        });
      }),

    close: (id) => change(db, id, { status: 'closed' }),
  };
}
