import type { LocalizedText, RequestStatus } from '@domivo/domain';

/** The notification's title when staff give request `number` a status. */
export const STATUS_TITLES: Record<
  RequestStatus,
  (number: number) => LocalizedText
> = {
  new: number => ({
    en: `Request No. ${number} is registered`,
    ru: `Заявка № ${number} зарегистрирована`,
  }),
  in_progress: number => ({
    en: `Request No. ${number} is in progress`,
    ru: `Заявка № ${number} взята в работу`,
  }),
  done: number => ({
    en: `Request No. ${number} is done`,
    ru: `Заявка № ${number} выполнена`,
  }),
  rejected: number => ({
    en: `Request No. ${number} was rejected`,
    ru: `Заявка № ${number} отклонена`,
  }),
  open: number => ({
    en: `Ticket No. ${number} was reopened`,
    ru: `Обращение № ${number} снова открыто`,
  }),
  answered: number => ({
    en: `Support replied to ticket No. ${number}`,
    ru: `Поддержка ответила на обращение № ${number}`,
  }),
  closed: number => ({
    en: `Ticket No. ${number} was closed`,
    ru: `Обращение № ${number} закрыто`,
  }),
};
