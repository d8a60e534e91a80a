import type { Language } from '../../../src/domain/languages';
import type { AlertKind } from '../../../src/domain/rows';

/** A push shows on a locked screen, so nothing of the item goes into its text. */
export const PUSH_TEXTS: Record<
  Language,
  Record<AlertKind, [title: string, body: string]>
> = {
  en: {
    booking: ['New booking', 'A booking is waiting to be verified.'],
    moderation: ['New item to review', 'An item is waiting in moderation.'],
    ticket: ['Support ticket', 'A student is waiting for an answer.'],
    payment: ['New payment', 'A payment is waiting to be confirmed.'],
    feedback: ['Feedback owed', 'A session is waiting for your feedback.'],
    room: ['Room changed', 'One of your sessions has moved to another room.'],
  },
  uz: {
    booking: ['Yangi bron', 'Bron tasdiqlanishini kutmoqda.'],
    moderation: ['Yangi material', 'Material moderatsiyani kutmoqda.'],
    ticket: ['Murojaat', 'Oʻquvchi javob kutmoqda.'],
    payment: ['Yangi toʻlov', 'Toʻlov tasdiqlanishini kutmoqda.'],
    feedback: [
      'Fikr yozish kerak',
      'Mashgʻulot boʻyicha fikringiz kutilmoqda.',
    ],
    room: ['Xona oʻzgardi', 'Mashgʻulotingiz boshqa xonaga koʻchirildi.'],
  },
  ru: {
    booking: ['Новая запись', 'Запись ждёт подтверждения.'],
    moderation: ['Новый материал', 'Материал ждёт модерации.'],
    ticket: ['Обращение', 'Ученик ждёт ответа.'],
    payment: ['Новый платёж', 'Платёж ждёт подтверждения.'],
    feedback: ['Нужен отзыв', 'Занятие ждёт вашего отзыва.'],
    room: ['Аудитория изменена', 'Ваше занятие перенесено в другую аудиторию.'],
  },
};
