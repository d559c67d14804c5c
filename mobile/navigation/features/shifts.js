import { BookingScreen } from '../../screens/shifts/BookingScreen.js';
import { ShiftsScreen } from '../../screens/shifts/ShiftsScreen.js';

export const tabs = { Shifts: ShiftsScreen };

export const screens = { Booking: { component: BookingScreen } };

export const links = { shifts: () => ({ screen: 'Shifts' }), booking: (id) => ({ screen: 'Booking', params: { id } }) };
