import { freeRooms } from '../../src/domain/rooms';

const ROOMS = ['101', '204', 'Lab 2'];

const session = (id, room, from, to, status = 'scheduled') => ({
  id,
  room,
  status,
  startsAt: Date.parse(`2027-01-07T${from}Z`),
  endsAt: Date.parse(`2027-01-07T${to}Z`),
});

test.each([
  ['15:00', '16:00', false],
  ['13:00', '14:01', false],
  ['14:15', '14:45', false],
  ['13:00', '17:00', false],
  ['15:30', '17:00', true],
  ['12:30', '14:00', true],
])('with 204 taken 14:00–15:30, it is free %s–%s: %s', (from, to, free) => {
  const others = [session('other', '204', '14:00', '15:30')];
  expect(freeRooms(ROOMS, session('mine', '101', from, to), others)).toEqual(
    free ? ROOMS : ['101', 'Lab 2'],
  );
});

test('neither a cancelled session nor the session itself holds a room', () => {
  const mine = session('mine', '101', '14:00', '15:00');
  const cancelled = session('other', '204', '14:00', '15:00', 'cancelled');
  expect(freeRooms(ROOMS, mine, [mine, cancelled])).toEqual(ROOMS);
});

test('a room is taken whatever its case and spacing', () => {
  const mine = session('mine', '101', '14:00', '15:00');
  const other = session('other', ' lab2', '14:00', '15:00');
  expect(freeRooms(ROOMS, mine, [other])).toEqual(['101', '204']);
});
