/** What the made-up students and mentors write. */

export const COMMENTS = [
  'Good pace today. Most of the group still rushes the last questions.',
  'Homework was weak, so we spent the first half going over it.',
  'A strong session. Ready for a timed mock next week.',
  'The quieter students did well in pairs. Keep the same pairs next time.',
  '',
];

export const QUESTIONS = [
  'Can I move to an evening group? My school timetable has changed.',
  'Assalomu alaykum. Mock test natijalari qachon chiqadi?',
  'Здравствуйте! Можно получить справку о том, что я у вас учусь?',
  'I was ill last week. Is there a class where I can catch up?',
  'The audio in listening test 6 stops halfway through.',
];

export const FOLLOW_UPS = [
  'Sorry, one more thing: should I bring my passport?',
  'Rahmat! Yana bir savol: shanba kuni dars boʻladimi?',
  'Подскажите, есть новости?',
];

export const REPORTS = [
  'Mock test 4, question 17: both B and D come to 12, but only B is accepted.',
  'Reading set 9, question 3 asks about paragraph F, and the passage ends at E.',
  'Listening 2, 14-savol: audioda “fifteen” deyiladi, javobda esa 50 yozilgan.',
  'В задаче 22 на графике не подписаны оси, решить её невозможно.',
] as const;

export const SUBMISSIONS = [
  [
    'Some people believe that cities should close their centres to cars. In my view the gains for health outweigh the cost to shops, because clean air benefits everyone while the loss of trade is usually brief.',
    'Firstly, traffic is a major source of pollution. In Tashkent the winter air is often so poor that parents keep their children indoors. If the busiest streets were left to buses, bicycles and pedestrians, residents would breathe more easily and walk more.',
    'Admittedly, shopkeepers fear that customers who cannot park will go elsewhere. However, people on foot pass more windows and stay longer than drivers do, so a pleasant street soon wins its customers back.',
    'In conclusion, provided that public transport is improved first, a centre without cars is healthier and no poorer.',
  ].join('\n\n'),
  [
    'The chart compares how students at one university travelled to class in 2005 and in 2025. Overall, the metro replaced the bus as the most common choice, while the share who walked hardly changed.',
    'In 2005 almost half of the students took the bus, and only one in five used the metro. Twenty years later these figures had reversed, standing at 22% and 46% respectively. Cycling remained the least popular option, although it doubled from 3% to 6%.',
  ].join('\n\n'),
] as const;
