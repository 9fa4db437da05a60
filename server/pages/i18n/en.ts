import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  SMS_CODE_LENGTH,
} from '@domivo/domain';

export const en = {
  languageName: 'English',
  themes: { light: 'Light theme', dark: 'Dark theme' },
  returnToApp: 'Return to the app',
  fields: {
    contractNumber: 'Contract number',
    password: 'Password',
    phone: 'Phone number',
    code: 'Code from SMS',
    newPassword: 'New password',
    newPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters`,
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  signIn: {
    title: 'Sign in to your account',
    methodList: 'Sign-in method',
    methods: { password: 'Password', phone: 'SMS code' },
    panels: { password: 'Sign-in by contract', phone: 'Sign-in by phone' },
    phoneHint: 'We will text a code to this number',
    changePhone: 'Change number',
    submit: 'Sign in',
    openPasswordReset: 'Set or reset your password',
    completedTitle: 'Almost there',
    completedText: 'Return to the app to finish signing in.',
  },
  smsCode: {
    request: 'Get code',
    sentToPhone: `We sent a ${SMS_CODE_LENGTH}-digit code to`,
    resend: 'Send a new code',
    formatResendCountdown: (time: string): string => `New code in ${time}`,
    resent: 'We sent a new code. Use the latest one.',
  },
  passwordReset: {
    title: 'Set a password',
    introduction:
      'Create your first password or replace a forgotten one. We will text a code to the phone that we hold for your contract.',
    codeSent:
      'If we hold a phone number for this contract, a code is on its way there.',
    formatContract: (contractNumber: string): string =>
      `Contract ${contractNumber}`,
    changeContract: 'Change contract',
    submit: 'Save and sign in',
    cancel: 'Back to sign-in',
    saved: 'Your new password is saved. Sign in with it.',
  },
  paymentReturn: {
    title: 'Continue in the app',
    text: 'The result of your payment is shown in the app.',
  },
  invalidRequest: {
    title: 'This link does not work',
    text: 'Close this page, go back to the app and try again.',
  },
  fieldErrors: {
    required: 'Fill in this field',
    invalid_value: 'Check what you entered',
    too_long: 'This is too long',
    phone_format: 'Check the number and enter it in full',
    phone_country_not_allowed:
      'We cannot text numbers in this country. Sign in with your password.',
    contract_number_format: 'Enter the number as it appears on your contract',
    code_format: `The code has ${SMS_CODE_LENGTH} digits`,
    password_too_short: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    password_too_long: `Use at most ${MAX_PASSWORD_LENGTH} characters`,
    invalid_code:
      'The code is wrong or has expired. Check it or get a new one.',
    invalid_credentials: 'Wrong contract number or password',
  },
  requestErrors: {
    network: 'No connection. Check your internet and try again.',
    timeout: 'The server is taking too long to answer. Try again.',
    smsUnavailable:
      'We cannot send an SMS right now. Try again in a few minutes.',
    /** `retryTime` is a relative time, as in "in 5 minutes". */
    formatTooManyRequests: (retryTime = 'later'): string =>
      `Too many attempts. Try again ${retryTime}.`,
    unexpected: 'Something went wrong. Try again in a few minutes.',
  },
};

export type Translations = typeof en;
