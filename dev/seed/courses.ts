const MATHS = [
  'Quadratic functions',
  'Exponential growth',
  'Circles and angles',
  'Right-triangle trigonometry',
  'Scatterplots and lines of best fit',
  'Timed practice: module 2',
  'Linear inequalities',
  'Systems of equations',
];
const READING = [
  'Command of evidence',
  'Words in context',
  'Paired texts',
  'Transitions',
  'Sentence boundaries',
  'Central ideas and details',
];
const IELTS = [
  'Writing Task 2: opinion essays',
  'Speaking Part 2: the long turn',
  'Reading: True, False, Not Given',
  'Listening: maps and plans',
  'Writing Task 1: describing trends',
  'Mock test review',
];
const GRAMMAR = [
  'Past simple and present perfect',
  'Articles',
  'Comparing things',
  'Conditionals',
  'The passive',
  'Linking words',
];

/** Groups take these in turn, four to a mentor. */
export const COURSES = [
  { name: 'SAT Maths B', topics: MATHS },
  { name: 'IELTS 7.0', topics: IELTS },
  { name: 'SAT Maths A', topics: MATHS },
  { name: 'IELTS 6.5', topics: IELTS },
  { name: 'IELTS 6.0', topics: IELTS },
  { name: 'SAT Reading', topics: READING },
  { name: 'IELTS Foundation', topics: GRAMMAR },
  { name: 'CEFR B2', topics: GRAMMAR },
  { name: 'IELTS 7.5', topics: IELTS },
  { name: 'SAT Maths C', topics: MATHS },
  { name: 'SAT Writing', topics: READING },
  { name: 'CEFR B1', topics: GRAMMAR },
];
