import { z } from 'zod';

import { endpoint } from './endpoint';
import { label, pageQuery, text, timestamp } from './fields';

export const TICKET_SUBJECTS = ['trip', 'payment', 'lost_item', 'account', 'other'] as const;

export const ticket = z.object({
  id: z.string(),
  passengerId: z.string(),
  subject: z.enum(TICKET_SUBJECTS),
  message: z.string(),
  tripId: z.string().nullable(),
  status: z.enum(['open', 'answered', 'closed']),
  replies: z.array(z.object({ from: z.enum(['admin', 'passenger']), text: z.string(), at: timestamp })),
  createdAt: timestamp,
});
export type SupportTicket = z.output<typeof ticket>;

export const messageInput = text(10, 1000, 'message');
export const replyInput = text(1, 1000, 'reply');

const ticketPage = z.object({ tickets: z.array(ticket), nextCursor: z.string().nullable() });
const reply = { method: 'POST', body: z.object({ text: replyInput }), response: ticket } as const;

export const supportApi = {
  open: endpoint({
    method: 'POST',
    path: '/tickets',
    role: 'passenger',
    summary: 'Write to the administrator',
    body: z.object({ subject: ticket.shape.subject, message: messageInput, tripId: label.nullish() }),
    response: ticket,
  }),
  list: endpoint({
    method: 'GET',
    path: '/tickets',
    role: 'passenger',
    summary: "The passenger's tickets, newest first",
    query: pageQuery,
    response: ticketPage,
  }),
  reply: endpoint({ ...reply, path: '/tickets/:id/replies', role: 'passenger', summary: 'Add to a ticket' }),
  listForOffice: endpoint({
    method: 'GET',
    path: '/admin/tickets',
    role: 'admin',
    summary: 'All tickets, newest first',
    query: pageQuery.extend({ status: ticket.shape.status.optional() }),
    response: ticketPage,
  }),
  answer: endpoint({ ...reply, path: '/admin/tickets/:id/replies', role: 'admin', summary: 'Answer a ticket' }),
  close: endpoint({
    method: 'POST',
    path: '/admin/tickets/:id/close',
    role: 'admin',
    summary: 'Close a ticket',
    response: ticket,
  }),
};
