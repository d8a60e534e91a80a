import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import {
  bestMatches,
  isSearchable,
  lookupsFor,
  matchesQuery,
  searchKeysOf,
} from '../../src/domain/search';

const named = (fullName, phone = '+998901234567') => ({ fullName, phone });

const hasKeyFor = (student, query) => {
  const keys = searchKeysOf(student);
  return lookupsFor(query).some(({ key }) => keys.includes(key));
};

/** Found both ways: offline, and through the stored keys. */
const finds = (student, query) =>
  matchesQuery(student, query) && hasKeyFor(student, query);

const missed = (student, queries) =>
  queries.filter(query => !finds(student, query));

describe('names', () => {
  test.each([
    "Gʻulomov G'ulomov G’ulomov G‘ulomov Gʼulomov G`ulomov G´ulomov gulomov GULOMOV Ғуломов Гуломов Ghulomov Гуламов",
    'Xurshid Хуршид Khurshid Hurshid Ҳуршид',
    'Shoxrux Shohruh Shokhrukh Shohrux Шохрух Шоҳруҳ Шахрух',
    "Oʻktam O'ktam Oktam Uktam Ўктам Уктам Öktam",
    'Qodirov Kodirov Қодиров Кодиров Kadirov Кадыров Kadyrov',
    'Jamshid Djamshid Dzhamshid Zhamshid Жамшид Джамшид',
    'Xoʻjayev Khodjaev Khodzhaev Ходжаев Хўжаев Hujayev',
    'Yoʻldoshev Yoldoshev Yuldoshev Yuldashev Йўлдошев Юлдашев',
    'Yoqubov Ёқубов Ёкубов Екубов Yakubov Якубов',
    'Baxtiyor Bakhtiyor Bahtiyor Бахтиёр Бахтиер Bakhtiyar Бахтияр',
    'Ziyoda Зиёда Зиеда Zioda',
    'Abdullayev Abdullaev Абдуллаев Abdulaev Abdullaiev',
    'Aliyev Aliev Алиев',
    "Ulugʻbek Ulug'bek Ulugbek Ulughbek Улуғбек Улугбек",
    "Maʼmura Ma'mura Mamura Маъмура",
    "Raʼno Ra'no Rano Раъно Рано",
    "Isʼhoqov Is'hoqov Isxoqov Исҳоқов Исхаков Iskhakov",
    'Muhammad Muxammad Mukhammad Муҳаммад Мухаммад Muhamad',
    'Ergashev Эргашев Ергашев',
    'Latifov Latipov Латыпов',
    'Пётр Петр Pyotr Petr',
    'Семёнова Семенова Semyonova Semenova',
    'Евгений Yevgeniy Evgeny Evgeniy Evgenii',
    'Юлия Yuliya Yulia Iuliia',
    'Наталья Наталия Natalya Natalia',
    'Васильев Vasilyev Vasilev Vasiliev',
    'Сергей Sergey Sergei',
    'Максим Maksim Maxim',
    'Виктория Viktoriya Victoria',
    'Щербаков Shcherbakov Sherbakov',
    'Цой Tsoy Tsoi',
    'Әбдиқалықов Ábdiqalıqov Abdikalikov',
  ])('each of these finds every other: %s', line => {
    const spellings = line.split(' ');
    for (const stored of spellings) {
      expect([stored, missed(named(`Otabek ${stored}`), spellings)]).toEqual([
        stored,
        [],
      ]);
    }
  });

  test.each([
    ['Shoxrux Qodirov', 'Shokhrukh Kodirov'],
    ['Shokhrukh Kodirov', 'Қодиров Шоҳруҳ'],
    ['Xurshid Jalolov', 'Khurshid Dzhalolov'],
    ['Хуршид Жалолов', 'Zhalolov Xurshid'],
    ['Sanjar Abdullaev', 'Abdullayev Sandjar'],
    ['Oʻlmas Yoʻldoshev', 'Юлдошев Улмас'],
    ['Улмас Юлдошев', "Yo'ldoshev O'lmas"],
    ['Yodgor Rahimov', 'Едгор Рахимов'],
    ['Elena Kim', 'Yelena Kim'],
    ['Karimov Aziz Baxtiyor oʻgʻli', 'Азиз Бахтиёр угли Каримов'],
    ['Muhammadyusuf Abdurahmonov', 'Abdurakhmonov Mukhammadyusuf'],
  ])('%s is found at every letter of %s', (stored, typed) => {
    const stages = [...typed].map((_, last) => typed.slice(0, last + 1));
    expect(missed(named(stored), stages)).toEqual([]);
  });

  test('any parts of a name find it, in any order, however they were typed', () => {
    expect(
      missed(named('Saidova-Kim Madina Rustamovna'), [
        'Madina Saidova',
        'rustamovna madina',
        'Kim Madina Rustamovna Saidova',
        'Saidova M. R.',
        'Saidova,Madina',
        'mad sai rus',
        '  MADINA \t kim\n',
        'Madina\u00a0Kim',
        '\u200eMa\u00addina\u200b',
        'Мadinа',
        'Ｍａｄｉｎａ',
        'Madina 🙂',
        'Madina 4567',
        'Madina Kim +998 90 123 45 67',
      ]),
    ).toEqual([]);
    expect(finds(named('Бахтиёр Йўлдошев'), 'Йўлдошев'.normalize('NFD'))).toBe(
      true,
    );
  });

  test.each([
    ['Otabek Gʻulomov', 'Otabek Karimov'],
    ['Otabek Gʻulomov', 'Otabek Otabek'],
    ['Otabek Gʻulomov', 'bek'],
    ['Otabek Gʻulomov', 'Otabek 9999'],
    ['Otabek Gʻulomov', 'Otabek Gʻulomov Z'],
    ['Otabek Gʻulomov', ''],
    ['Otabek Gʻulomov', "'.*"],
    ['Hamid Azizov', 'Kam'],
    ['Hamid Azizov', 'Aziza'],
    ['Olim Karimov', 'Ali'],
    ['Olim Karimov', 'Karimova'],
    ['Eldor Ergashev', 'Yul'],
    ['Bobur Yoʻldoshev', 'Eldo'],
  ])('%s is not found by "%s"', (stored, query) => {
    expect(matchesQuery(named(stored), query)).toBe(false);
  });

  test('exact matches come first, then other spellings, then longer names', () => {
    const best = [
      'Qodirov Xurshid',
      'Xurshid Qodirov Anvarovich',
      'Khurshid Kodirov',
      'Хуршид Кадыров',
      'Xurshida Qodirova',
      'Hurshida Kodirova',
    ];
    const students = ['Anvar Qodirov', ...best]
      .reverse()
      .map(name => named(name));
    expect(
      bestMatches(students, 'Xurshid Qodirov').map(({ fullName }) => fullName),
    ).toEqual(best);
  });
});

describe('phones', () => {
  test.each([
    [
      '+998901234567',
      '+998 90 123 45 67|998901234567|(90) 123-45-67|8 90 1234567|4567|45-67|123 45 67|90 12|+998 (90) 123|00998901234567|090 123 45 67|\u202a+998 90 123‑45‑67\u202c',
    ],
    ['+998998123456', '99 812 34 56|99 81|+998 99 812|8 99 812 34 56'],
    ['+998881234567', '88 123 45 67|8 88 123 45 67|88 12'],
    ['+79161234567', '+7 916 123-45-67|8 (916) 123-45-67|916 123|4567'],
    ['90 123-45-67', '+998901234567|4567'],
  ])('%s is found in each form', (phone, queries) => {
    expect(missed(named('Malika', phone), queries.split('|'))).toEqual([]);
  });

  test.each(['4568', '91 123 45 67', '2345', '+998 90 123 45 678'])(
    '%s is another number',
    query => expect(matchesQuery(named('Malika'), query)).toBe(false),
  );

  test('four digits put a number that ends so before one that starts so', () => {
    const students = [
      named('Anvar', '+998901234567'),
      named('Zarina', '+998935559012'),
    ];
    expect(bestMatches(students, '9012')).toEqual([students[1], students[0]]);
  });
});

test('two letters or four digits are worth a request', () => {
  const enough = ['Li', 'Ли', "G'u", '4567', '+998 90 12', '99 81'];
  const tooLittle = ['', '  ', 'a', "O'", 'Ғ', '456', '+998', '+998 90', '--'];
  expect([...enough, ...tooLittle].filter(isSearchable)).toEqual(enough);
});

describe('properties', () => {
  const holds = (...parts) =>
    fc.assert(fc.property(...parts), {
      seed: 1,
      numRuns: 200,
      endOnFailure: true,
    });

  /** Each sound in Uzbek Latin, Uzbek Cyrillic, Russian and passport spelling. */
  const sounds = list =>
    fc.constantFrom(...list.split(' ').map(sound => sound.split('/')));
  const consonant = sounds(
    'b/б/б/b l/л/л/l m/м/м/m r/р/р/r s/с/с/s d/д/д/d z/з/з/z k/к/к/k sh/ш/ш/sh ch/ч/ч/ch x/х/х/kh h/ҳ/х/kh q/қ/к/k gʻ/ғ/г/g j/ж/дж/dj j/ж/ж/zh',
  );
  const vowel = sounds(
    'a/а/а/a i/и/и/i o/о/о/o u/у/у/u e/е/е/e oʻ/ў/у/u yo/ё/е/yo',
  );
  const word = fc.array(fc.tuple(consonant, vowel), {
    minLength: 1,
    maxLength: 6,
  });
  const name = fc.array(word, { minLength: 1, maxLength: 3 });
  const spelling = fc.nat(3);
  const spell = (words, way) =>
    words.map(syllables =>
      syllables
        .flat()
        .map(sound => sound[way])
        .join(''),
    );

  test('a name in one spelling is found in any other, backwards and in capitals', () => {
    holds(name, spelling, spelling, (words, stored, typed) => {
      const student = named(spell(words, stored).join(' '));
      const query = spell(words, typed).reverse().join(' ');
      expect(missed(student, [query, query.toUpperCase()])).toEqual([]);
    });
  });

  test('a name is found by any starts of its words', () => {
    holds(name, spelling, fc.infiniteStream(fc.nat(12)), (words, way, cuts) => {
      const parts = spell(words, way);
      const query = parts.map(part => part.slice(0, cuts.next().value + 1));
      expect(missed(named(parts.join(' ')), [query.join(' ')])).toEqual([]);
    });
  });

  test('a phone is found at every digit of each form, and by its last four', () => {
    holds(fc.stringMatching(/^(20|33|50|77|88|9\d)\d{7}$/), digits => {
      const stages = ['+998 ', '998', '8 ', ''].flatMap(lead =>
        [...digits].map((_, last) => lead + digits.slice(0, last + 1)),
      );
      const student = named('Malika', `+998${digits}`);
      expect(missed(student, [...stages, digits.slice(-4)])).toEqual([]);
    });
  });

  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string({
      unit: fc.constantFrom(...'xje 1'),
      maxLength: 300,
      size: 'max',
    }),
    fc.stringMatching(/^\d{2000}$/),
  );

  test('whatever the panel wrote, the keys fit a document and its index', () => {
    holds(anyText, anyText, (fullName, phone) => {
      const keys = searchKeysOf({ fullName, phone });
      const sizes = keys.map(key => Buffer.byteLength(key));
      expect(uniq(keys)).toHaveLength(keys.length);
      expect(keys.length).toBeLessThan(10_000);
      expect(Math.max(0, ...sizes)).toBeLessThan(1500);
      expect(keys.filter(key => !key.isWellFormed())).toEqual([]);
    });
  });

  test('whatever is typed, a search reads at most 90 students', () => {
    holds(anyText, query => {
      expect(
        sumBy(lookupsFor(query), ({ limit }) => limit),
      ).toBeLessThanOrEqual(90);
    });
  });
});
