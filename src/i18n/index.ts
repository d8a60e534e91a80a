import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '../domain/languages';
import { en } from './en';
import { ru } from './ru';
import { uz } from './uz';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_STORAGE_KEY = 'bugun/language';

const languageOf = (tag: string): Language =>
  LANGUAGES.find(code => code === tag.split('-')[0]) ?? 'en';

void i18next.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    uz: { translation: uz },
    ru: { translation: ru },
  },
  lng: languageOf(Intl.DateTimeFormat().resolvedOptions().locale),
  fallbackLng: 'en',
  // React Native's Text never reads markup.
  interpolation: { escapeValue: false },
});

export const restoreLanguage = async (): Promise<void> => {
  const chosen = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY).catch(noop);
  if (chosen) {
    await i18next.changeLanguage(languageOf(chosen));
  }
};

/** The choice is the phone's, and outlives a sign-out. */
export const chooseLanguage = (language: Language): void => {
  void i18next.changeLanguage(language);
  AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch(noop);
};

export const useLanguage = (): Language =>
  languageOf(useTranslation().i18n.language);
