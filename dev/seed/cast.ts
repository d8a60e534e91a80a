/** The students who are in every generated school, so that the docs can name them. */
import type { Doc } from './documents';

const student = (
  id: string,
  fullName: string,
  phone: string,
  branchId = 'chilonzor',
): Doc<'students'> => ({ id, fullName, phone: `+998${phone}`, branchId });

/** In the class that is running. */
export const CLASSMATES = {
  aziz: student('aziz', 'Aziz Rahimov', '901112233'),
  bekzod: student('bekzod', 'Bekzod Toʻrayev', '935081764'),
  gulnora: student('gulnora', 'Gulnora Saidova', '942223344'),
  jasur: student('jasur', 'Jasur Qodirov', '993334455'),
  kamola: student('kamola', 'Kamola Ergasheva', '914445566'),
  madina: student('madina', 'Madina Xolmatova', '909372051'),
  otabek: student('otabek', 'Otabek Gʻulomov', '977001122'),
  sevara: student('sevara', 'Sevara Nazarova', '946158930'),
  xurshid: student('xurshid', 'Xurshid Yoʻldoshev', '998264017'),
};

/** In no group: they book single sessions. */
export const VISITORS = {
  malika: student('malika', 'Malika Yusupova', '901234567'),
  sardor: student('sardor', 'Sardor Aliyev', '935550102'),
  nilufar: student('nilufar', 'Nilufar Hamidova', '974410876'),
  otherSardor: student('sardor-2', 'Sardor Aliyev', '917302648', 'yunusobod'),
  otherAziz: student('aziz-2', 'Aziz Rahimov', '946672190', 'yunusobod'),
  kseniya: student('kseniya', 'Ксения Петрова', '903158842', 'yunusobod'),
};
