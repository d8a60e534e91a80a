/** What the school asked to see before it accepts the app, as steps to take here. */
export const CHECKS = [
  {
    name: 'Mentor view',
    steps: 'Sign in as Dilnoza.',
    result:
      'Three tiles: sessions, feedback and lessons. No balance lookup anywhere.',
  },
  {
    name: 'Role change',
    steps: 'Under Permissions, give Dilnoza booking.verify. Sign her in again.',
    result: 'The Bookings to verify tile appears.',
  },
  {
    name: 'Tile counts',
    steps: 'Sign in as Nodira. Open Bookings to verify, and verify one.',
    result:
      'The tile shows 3 and the list has 3 rows. Afterwards the tile shows 2.',
  },
  {
    name: 'Reject reason',
    steps: 'As Nodira, reject a booking with the reason “no”.',
    result: 'The reason is refused, as it is under 5 characters.',
  },
  {
    name: 'Offline list',
    steps:
      'Open Today’s sessions and go back. Turn on airplane mode, and open it again.',
    result: 'The rows show at once, under “Offline, data from …”.',
  },
  {
    name: 'Offline balance',
    steps:
      'As Farrux, look up Otabek’s balance. Turn on airplane mode and look it up again. Then restart the app.',
    result:
      '“Last known figure”, with its time. After the restart, no figure at all.',
  },
  {
    name: 'Lost permission',
    steps:
      'As Sanjar, open a booking. Under Permissions, take away his booking.verify. Tap Verify.',
    result: '“Your access changed”, and the button is gone.',
  },
  {
    name: 'Double handling',
    steps:
      'Turn on the second phone. Open one booking as Nodira on one phone and as Irina on the other. Verify it on both.',
    result: 'The second gets “Already handled by another staff member”.',
  },
  {
    name: 'Feedback flow',
    steps:
      'As Dilnoza, open an item in Feedback owed, rate everyone and submit.',
    result: 'The item leaves the list, and the count drops by 1.',
  },
  {
    name: 'Attendance queue',
    steps:
      'As Dilnoza, turn on airplane mode, take attendance and turn it off. On the second phone, open that session as Nodira.',
    result: 'The marks are sent on reconnecting, and show on the second phone.',
  },
  {
    name: 'Empty start',
    steps: 'Sign in as Rustam, whose branch has no data yet.',
    result: '“Nothing waiting” on the Board, and a message in each empty list.',
  },
] as const;
