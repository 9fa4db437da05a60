import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SMS_CODE_LENGTH,
} from '@domivo/domain';
import type { Translations } from './en';

export const ru: Translations = {
  languageName: 'Русский',
  themes: { light: 'Светлая тема', dark: 'Тёмная тема' },
  returnToApp: 'Вернуться в приложение',
  fields: {
    contractNumber: 'Номер договора',
    password: 'Пароль',
    phone: 'Номер телефона',
    code: 'Код из SMS',
    newPassword: 'Новый пароль',
    newPasswordHint: `Не менее ${MIN_PASSWORD_LENGTH} символов`,
    showPassword: 'Показать пароль',
    hidePassword: 'Скрыть пароль',
  },
  signIn: {
    title: 'Вход в аккаунт',
    methodList: 'Способ входа',
    methods: { password: 'Пароль', phone: 'SMS-код' },
    panels: { password: 'Вход по договору', phone: 'Вход по телефону' },
    phoneHint: 'Отправим код на этот номер',
    changePhone: 'Изменить номер',
    submit: 'Войти',
    openPasswordReset: 'Задать или сбросить пароль',
    completedTitle: 'Почти готово',
    completedText: 'Вернитесь в приложение, чтобы завершить вход.',
  },
  smsCode: {
    request: 'Получить код',
    sentToPhone: `Мы отправили код из ${SMS_CODE_LENGTH} цифр на номер`,
    resend: 'Отправить новый код',
    formatResendCountdown: time => `Новый код через ${time}`,
    resent: 'Мы отправили новый код. Введите последний.',
  },
  passwordReset: {
    title: 'Установка пароля',
    introduction:
      'Создайте первый пароль или замените забытый. Мы отправим код на телефон, указанный в вашем договоре.',
    codeSent: 'Если в этом договоре указан телефон, на него придёт код.',
    formatContract: contractNumber => `Договор № ${contractNumber}`,
    changeContract: 'Указать другой договор',
    submit: 'Сохранить и войти',
    cancel: 'Назад ко входу',
    saved: 'Новый пароль сохранён. Осталось войти.',
  },
  paymentReturn: {
    title: 'Продолжите в приложении',
    text: 'Результат платежа вы увидите в приложении.',
  },
  invalidRequest: {
    title: 'Ссылка не работает',
    text: 'Закройте эту страницу, вернитесь в приложение и попробуйте снова.',
  },
  fieldErrors: {
    required: 'Заполните это поле',
    invalid_value: 'Проверьте введённое значение',
    too_long: 'Слишком длинное значение',
    phone_format: 'Проверьте номер и введите его полностью',
    phone_country_not_allowed:
      'Мы не отправляем SMS на номера этой страны. Войдите по паролю.',
    contract_number_format: 'Введите номер так, как он указан в договоре',
    code_format: `Код состоит из ${SMS_CODE_LENGTH} цифр`,
    password_too_short: `Нужно не менее ${MIN_PASSWORD_LENGTH} символов`,
    password_too_long: `Нужно не более ${MAX_PASSWORD_LENGTH} символов`,
    invalid_code: 'Код неверный или устарел. Проверьте его или получите новый.',
    invalid_credentials: 'Неверный номер договора или пароль',
  },
  requestErrors: {
    network: 'Нет соединения. Проверьте интернет и попробуйте снова.',
    timeout: 'Сервер долго не отвечает. Попробуйте снова.',
    smsUnavailable:
      'Сейчас не удаётся отправить SMS. Попробуйте через несколько минут.',
    formatTooManyRequests: (retryTime = 'позже') =>
      `Слишком много попыток. Попробуйте снова ${retryTime}.`,
    unexpected: 'Что-то пошло не так. Попробуйте через несколько минут.',
  },
};
