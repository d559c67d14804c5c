import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@sekka/core/rules/time.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';

async function withBookedShift() {
  const app = await startServices();
  const booking = {
    id: randomUUID(),
    status: 'booked',
    shift: { start: new Date(Date.now() + 20 * HOUR).toISOString() },
  };
  async function setBookings(items) {
    app.services.api.listBookings = async () => ({ items });
    app.server.socket.push('shift', { bookingId: booking.id });
    await elapse();
  }
  await setBookings([booking]);
  return { ...app, booking, setBookings };
}

test("a booked shift's reminder is left with the phone, and goes with the booking", async () => {
  const { phone, booking, setBookings } = await withBookedShift();
  expect(phone.scheduled).toMatchObject([{ link: { to: 'booking', id: booking.id }, inMs: 20 * HOUR - 29 * MINUTE }]);
  expect(phone.scheduled[0].title).toMatch(/^Your shift starts at \d/);
  await setBookings([]);
  expect(phone.scheduled).toEqual([]);
});

test("the server's own reminder calls it off, so that an open app reminds once", async () => {
  const { phone, services, booking, setBookings } = await withBookedShift();
  services.clock.sync(Date.parse(booking.shift.start) - 30 * MINUTE);
  await setBookings([booking]);
  expect(phone.scheduled).toEqual([]);
});

test('it follows the language, and signing out removes it', async () => {
  const { phone, services } = await withBookedShift();
  await services.preferences.choose({ language: 'ar' });
  expect(phone.scheduled[0].title).toMatch(/^شيفتك/);
  await services.session.signOut();
  expect(phone.scheduled).toEqual([]);
});
