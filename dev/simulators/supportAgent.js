import { hasArabic } from '@sekka/core/format/direction.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { coalesce } from '@sekka/server/kernel/coalesce.js';
import { ANSWERS, THANKS } from './supportAnswers.js';

const TURN_MS = 2 * SECOND;

function answerTo(ticket, thread, { language }) {
  const own = thread.filter(({ ticketId }) => ticketId === ticket.id);
  const said = ticket.preview;
  const later = THANKS.test(said) ? 'goodbye' : 'followUp';
  const answer = own.some(({ sender }) => sender === 'agent') ? later : ticket.category;
  const isArabic = said ? hasArabic(said) : language === 'ar';
  return { body: ANSWERS[answer][isArabic ? 'ar' : 'en'], resolves: answer === 'goodbye' };
}

/** Plays a support agent: types for one turn at each waiting ticket, answers in the next, and resolves it when thanked. */
export function supportAgent({ server: { services }, ops, isOn }) {
  const { captains, hub, logger } = services;
  const typingAt = new Set();

  async function serve(ticket) {
    const { id: ticketId, captainId } = ticket;
    if (!typingAt.delete(ticketId)) {
      typingAt.add(ticketId);
      return hub.toCaptain(captainId, 'typing', { captainId, sender: 'agent' });
    }
    const params = { id: captainId };
    const { items } = await ops.opsListChatMessages({ params });
    const { body, resolves } = answerTo(ticket, items, await captains.get(captainId));
    await ops.opsSendChatMessage({ params, body: { body, ticketId } });
    if (resolves) await ops.opsResolveTicket({ params: { id: ticketId } });
  }

  const takeTurn = coalesce(async () => {
    if (!isOn()) return;
    for (const ticket of (await ops.opsListTickets({ query: { status: 'waiting' } })).items) await serve(ticket);
  });

  const timer = setInterval(() => takeTurn().catch((err) => logger.warn({ err }, 'The sample agent failed')), TURN_MS);
  return () => clearInterval(timer);
}
