import { orderOf, pinned, selects } from '../../src/domain/selection';

describe('selects', () => {
  const row = { status: 'open', read: false, derived: { day: '2027-01-08' } };
  const isOpen = ['status', '==', 'open'];
  const isRead = ['read', '==', true];

  test.each([
    [['status', '==', 'open'], true],
    [['status', '==', 'closed'], false],
    [['read', '==', false], true],
    [['derived.day', '>=', '2027-01-08'], true],
    [['derived.day', '>=', '2027-01-09'], false],
    [['derived.day', '<=', '2027-01-08'], true],
    [['derived.day', '<=', '2027-01-07'], false],
    [['derived.missing.day', '<=', '2027-01-08'], false],
  ])('the clause %j gives %s', (clause, expected) => {
    expect(selects({ anyOf: [[clause]] }, row)).toBe(expected);
  });

  test('requires every clause of an alternative', () => {
    expect(selects({ anyOf: [[isOpen, isRead]] }, row)).toBe(false);
  });

  test('requires only one alternative', () => {
    expect(selects({ anyOf: [[isRead], [isOpen]] }, row)).toBe(true);
  });

  test('matches nothing without alternatives', () => {
    expect(selects({ anyOf: [] }, row)).toBe(false);
  });
});

describe('orderOf', () => {
  const sortIds = (rows, direction = 'asc') =>
    rows
      .toSorted(orderOf({ orderBy: ['value'], direction }))
      .map(row => row.id);

  test('compares numbers numerically', () => {
    const rows = [10, 9].map(value => ({ id: `row-${value}`, value }));

    expect(sortIds(rows)).toEqual(['row-9', 'row-10']);
  });

  test('compares strings without regard to locale', () => {
    const rows = ['a', 'Z'].map(value => ({ id: value, value }));

    expect(sortIds(rows)).toEqual(['Z', 'a']);
  });

  test.each([
    ['asc', ['a', 'b', 'c']],
    ['desc', ['c', 'b', 'a']],
  ])('breaks ties by id in direction %s', (direction, expectedIds) => {
    const rows = ['b', 'c', 'a'].map(id => ({ id, value: 1 }));

    expect(sortIds(rows, direction)).toEqual(expectedIds);
  });
});

test("pinned replaces the field's clause in every alternative", () => {
  const isInBranch = ['branchId', '==', 'chilonzor'];
  const isClosed = ['status', '==', 'closed'];
  const selection = { anyOf: [[['status', '==', 'open']], [isInBranch]] };

  expect(pinned(selection, 'status', 'closed').anyOf).toEqual([
    [isClosed],
    [isInBranch, isClosed],
  ]);
});
