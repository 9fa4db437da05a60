import { type Language, toDecimalAmount } from '@domivo/domain';
import type { CardField, CardForm } from './cardForm';
import type { FakePayment } from './paymentMessages';
import { PAYMENT_PAGE_TEXT } from './paymentPageText';
import { TEST_CARDS, type TestCard } from './testCards';

const STYLES = `
:root { color-scheme: light dark; --page: #f8f9fa; --card: #fff; --text: #333; --muted: #666;
  --primary: #1565c0; --on-primary: #fff; --tint: #e8f0fe; --border: #8a9199; --error: #c62828; }
@media (prefers-color-scheme: dark) {
  :root { --page: #121212; --card: #2d2d2d; --text: #fff; --muted: #b0b0b0;
    --primary: #64b5f6; --on-primary: #121212; --tint: #1a3a5a; --error: #ef9a9a; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 16px/1.35 -apple-system, Roboto, Arial, sans-serif; }
main { display: grid; gap: 16px; max-width: 430px; margin: auto; padding: 20px 16px; overflow-wrap: anywhere; }
header { display: grid; gap: 4px; justify-items: center; text-align: center; }
h1, h2 { font-size: 16px; font-weight: 600; }
small, label { display: block; color: var(--muted); font-size: 14px; }
form { display: grid; grid-template-columns: 1fr 1fr; gap: 14px 12px; padding: 16px; }
input, button { width: 100%; min-height: 48px; border: 0; border-radius: 12px; color: inherit; font: inherit; }
input { margin-top: 4px; padding: 0 12px; border: 1px solid var(--border); background: none; }
input::placeholder { color: var(--muted); }
input[aria-invalid="true"] { border: 2px solid var(--error); }
button { cursor: pointer; }
button:active { opacity: 0.7; }
section { display: grid; gap: 8px; }
form, [data-card-number] { border-radius: 12px; background: var(--card); box-shadow: 0 2px 4px #0000001a; }
form > :first-child, form > button { grid-column: 1 / -1; }
form > button { background: var(--primary); color: var(--on-primary); font-weight: 600; }
[data-card-number] { padding: 8px 16px; text-align: left; font-variant-numeric: tabular-nums; }
.amount { font-size: 32px; font-weight: 700; }
.badge { margin-bottom: 8px; padding: 4px 10px; border-radius: 12px; background: var(--tint); font-size: 12px; font-weight: 600; }
.error { margin-top: 4px; color: var(--error); font-size: 14px; }`;

const FILL_FORM_SCRIPT = `
for (const button of document.querySelectorAll('[data-card-number]')) {
  button.addEventListener('click', () => {
    const form = document.forms[0];
    form.cardNumber.value = button.dataset.cardNumber;
    form.expiryDate.value = '12/' + String(new Date().getFullYear() + 3).slice(2);
    form.securityCode.value = '123';
    form.querySelectorAll('.error').forEach(error => error.remove());
    form.querySelectorAll('input').forEach(input => input.removeAttribute('aria-invalid'));
    form.querySelector('button').focus();
  });
}`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderDocument(
  language: Language,
  headerHtml: string,
  contentHtml = '',
): string {
  const text = PAYMENT_PAGE_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>${escapeHtml(text.title)}</title>
  <style>${STYLES}</style>
</head>
<body><main>
  <header>
    <p class="badge">${escapeHtml(text.testMode)}</p>
    <h1>${escapeHtml(text.title)}</h1>
    ${headerHtml}
  </header>
  ${contentHtml}
</main></body>
</html>`;
}

function renderTestCard(card: TestCard, language: Language): string {
  const number = escapeHtml(card.number);
  const description =
    language === 'ru' ? card.russianDescription : card.description;
  return `<button type="button" data-card-number="${number}">${number} <small>${escapeHtml(description)}</small></button>`;
}

export function renderExpiredPage(language: Language): string {
  return renderDocument(
    language,
    `<p>${escapeHtml(PAYMENT_PAGE_TEXT[language].expired)}</p>`,
  );
}

export function renderPaymentPage(
  payment: FakePayment,
  form: CardForm,
  invalidFields: CardField[],
): string {
  const { language, currency } = payment;
  const text = PAYMENT_PAGE_TEXT[language];
  const amount = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).format(toDecimalAmount(payment.amountMinorUnits));

  function renderField(field: CardField, placeholder = ''): string {
    const isInvalid = invalidFields.includes(field);
    const errorAttributes = `aria-invalid="true" aria-describedby="${field}Error"`;
    const errorHtml = `<p class="error" id="${field}Error" role="alert">${escapeHtml(text[`${field}Error`])}</p>`;
    return `<div>
      <label for="${field}">${escapeHtml(text[field])}</label>
      <input id="${field}" name="${field}" inputmode="numeric" value="${escapeHtml(form[field])}"
        placeholder="${escapeHtml(placeholder)}" ${isInvalid ? errorAttributes : ''}>
      ${isInvalid ? errorHtml : ''}
    </div>`;
  }

  return renderDocument(
    language,
    `<p class="amount">${escapeHtml(amount)}</p>
    <small>${escapeHtml(payment.description)}</small>`,
    `<form method="post" autocomplete="off">
      ${renderField('cardNumber')}
      ${renderField('expiryDate', text.expiryPlaceholder)}
      ${renderField('securityCode')}
      <button type="submit">${escapeHtml(`${text.pay} ${amount}`)}</button>
    </form>
    <section>
      <h2>${escapeHtml(text.testCards)}</h2>
      ${TEST_CARDS.map(card => renderTestCard(card, language)).join('')}
    </section>
    <script>${FILL_FORM_SCRIPT}</script>`,
  );
}
