import type { FaqEntry, PrivacyPolicy } from '@domivo/domain';
import { writeSetting } from '../../server/src/modules/appSettings/settings';
import { PRIVACY_POLICY } from '../../server/src/modules/help/staffRoutes';
import {
  faqEntries,
  supportContacts,
} from '../../server/src/modules/help/tables';
import type { DevContext } from '../DevContext';

const CONTACTS = [
  {
    name: { en: 'Technical support', ru: 'Техническая поддержка' },
    phone: '+7 495 555-01-00',
    hours: { en: 'Around the clock', ru: 'Круглосуточно' },
  },
  {
    name: { en: 'Contracts and payments', ru: 'Договоры и оплата' },
    phone: '+7 495 555-01-20',
    hours: { en: 'Mon–Sat, 09:00–21:00', ru: 'Пн–сб, 09:00–21:00' },
  },
];

const FAQ: Omit<FaqEntry, 'id' | 'position'>[] = [
  {
    topic: 'internet',
    question: {
      en: 'The internet is down. What can I do?',
      ru: 'Не работает интернет. Что делать?',
    },
    answer: {
      en: 'Check Home for an outage or a debt. Then unplug the router for 30 seconds. If that doesn’t help, write to support and attach a photo of the router’s lights.',
      ru: 'Проверьте на главном экране, нет ли аварии или долга. Затем отключите роутер от розетки на 30 секунд. Если не помогло, напишите в поддержку и приложите фото индикаторов.',
    },
  },
  {
    topic: 'internet',
    question: {
      en: 'Why is Wi-Fi slower than my tariff?',
      ru: 'Почему Wi-Fi медленнее, чем в тарифе?',
    },
    answer: {
      en: 'Walls and neighbours’ networks weaken the signal. Join the network whose name ends in 5G, and keep the router out of cupboards.',
      ru: 'Стены и соседские сети ослабляют сигнал. Подключитесь к сети с пометкой 5G и не прячьте роутер в шкаф.',
    },
  },
  {
    topic: 'billing',
    question: {
      en: 'I paid, but my balance hasn’t changed',
      ru: 'Платёж прошёл, а баланс не изменился',
    },
    answer: {
      en: 'A card payment usually arrives within a minute, and a bank transfer within three working days. Don’t pay again while Home says that the payment is being credited.',
      ru: 'Оплата картой обычно поступает за минуту, банковский перевод — за три рабочих дня. Не платите повторно, пока на главном экране написано, что платёж зачисляется.',
    },
  },
  {
    topic: 'tv',
    question: {
      en: 'Can I watch a programme that I missed?',
      ru: 'Можно посмотреть пропущенную передачу?',
    },
    answer: {
      en: 'Yes, for 72 hours on channels with an archive. Open the channel and choose the programme in its guide.',
      ru: 'Да, в течение 72 часов на каналах с архивом. Откройте канал и выберите передачу в программе.',
    },
  },
  {
    topic: 'access',
    question: {
      en: 'How do I let a guest’s car in?',
      ru: 'Как пропустить машину гостя?',
    },
    answer: {
      en: 'Create a pass with the car’s plate on the Access tab. The barrier opens by itself while the pass is valid.',
      ru: 'Оформите пропуск с номером машины на вкладке «Доступ». Пока он действует, шлагбаум откроется сам.',
    },
  },
];

const POLICY: PrivacyPolicy = {
  text: {
    en: `# What we store
Your phone number, contract, charges and payments, messages to support, passes, and the log of door openings. The payment provider keeps your card’s details; we see only its last digits.
# Why
To provide the services of your contract. We don’t sell your data or use it for others’ advertising.
# Your choices
In Profile you can turn notifications off and ask us to delete your data. Financial records are kept for as long as the law requires.`,
    ru: `# Что мы храним
Номер телефона, договор, начисления и платежи, обращения в поддержку, пропуска и журнал открытия дверей. Данные карты хранит платёжный сервис: мы видим только последние цифры.
# Зачем
Чтобы оказывать услуги по договору. Мы не продаём ваши данные и не используем их для чужой рекламы.
# Ваш выбор
В профиле можно отключить уведомления и запросить удаление данных. Финансовые документы хранятся столько, сколько требует закон.`,
  },
};

function addPositions<Item>(items: Item[]): (Item & { position: number })[] {
  return items.map((item, index) => ({ ...item, position: 10 * (index + 1) }));
}

export async function seedHelp({
  context: { database },
}: DevContext): Promise<void> {
  if ((await database.$count(faqEntries)) === 0) {
    await database.insert(faqEntries).values(addPositions(FAQ));
    await database.insert(supportContacts).values(addPositions(CONTACTS));
    await writeSetting(database, PRIVACY_POLICY, POLICY);
  }
}
