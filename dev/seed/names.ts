import type { Random } from './random';

const words = (text: string) => text.split(/\s+/);

const UZBEK = {
  boys: words(`Abdulla Akmal Alisher Behruz Bobur Davron Diyor Doniyor Elyor Firdavs Humoyun Ibrohim
    Islom Jahongir Javohir Laziz Mirjalol Murod Nodir Oʻtkir Qodir Ravshan Samandar Sherzod Shohruh
    Temur Ulugʻbek Umid Yoqub Zafar`),
  girls:
    words(`Aziza Barno Charos Dildora Durdona Farangiz Feruza Goʻzal Hilola Iroda Lola Mohinur
    Munisa Nargiza Nigora Ozoda Rayhona Sabina Shahnoza Shahzoda Sitora Umida Xadicha Yulduz Zilola`),
  surnames:
    words(`Abdullayev Asqarov Azimov Boboyev Davletov Eshonqulov Fayziyev Gʻaniyev Hasanov
    Ismoilov Joʻrayev Komilov Latipov Mahmudov Mamatov Normatov Nurmatov Ortiqov Oʻrinov Poʻlatov
    Qosimov Rasulov Roʻziyev Sobirov Sultonov Toshmatov Tursunov Umarov Xudoyberdiyev Yoʻldoshev Zokirov`),
};

/** Some were typed into the panel in Latin letters and some in Cyrillic. */
const RUSSIAN = [
  {
    boys: words('Artyom Daniil Kirill Maksim Nikita'),
    girls: words('Alina Darya Polina Sofya Viktoriya'),
    surnames: words('Belov Kuznetsov Morozov Orlov Volkov'),
  },
  {
    boys: words('Андрей Дмитрий Егор Руслан Фёдор'),
    girls: words('Анастасия Екатерина Ксения Мария Юлия'),
    surnames: words('Васильев Жуков Лебедев Новиков Смирнов'),
  },
];

const OPERATORS = [90, 91, 93, 94, 97, 99];

export const anyName = (random: Random) => {
  const { boys, girls, surnames } = random.percent(88)
    ? UZBEK
    : random.pick(RUSSIAN);
  return random.percent(50)
    ? `${random.pick(boys)} ${random.pick(surnames)}`
    : `${random.pick(girls)} ${random.pick(surnames)}a`;
};

export const anyPhone = (random: Random) =>
  `+998${random.pick(OPERATORS)}${random.between(1_000_000, 9_999_999)}`;
