import { flattenObject } from 'es-toolkit';
import i18next from 'i18next';
import type { Language } from '../../../src/domain/languages';
import '../../../src/i18n';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

export const isPluralKey = (key: string) => PLURAL_SUFFIX.test(key);
export const stripPluralSuffix = (key: string) =>
  key.replace(PLURAL_SUFFIX, '');

/** A language's strings by dotted key. The key of an array's item ends in its index. */
export const getStrings = (language: Language): Record<string, string> =>
  flattenObject(i18next.getResourceBundle(language, 'translation'));

export const getTranslator = (language: Language) =>
  i18next.getFixedT(language);
