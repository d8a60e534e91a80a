const partsOf = (name: string) => name.split(/\s+/).filter(Boolean);
const firstLetter = (word: string) => Array.from(word)[0]?.toUpperCase() ?? '';

/** "Dilnoza Karimova" gives "DK". */
export const monogramOf = (name: string): string =>
  partsOf(name).slice(0, 2).map(firstLetter).join('');

/** "Dilnoza Karimova" gives "Dilnoza K.". */
export const briefName = (name: string | null): string => {
  const [first = '', second] = partsOf(name ?? '');
  return second ? `${first} ${firstLetter(second)}.` : first;
};

/** Joins the facts that are there into one line. */
export const dotted = (
  ...facts: (string | null | undefined | false)[]
): string => facts.filter(Boolean).join(' · ');
