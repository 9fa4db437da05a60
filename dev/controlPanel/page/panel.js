/* global Option */
const REFRESH_INTERVAL_MS = 2000;
const FAULT_MODES = ['none', 'error', 'timeout'];

/** The JSON last rendered into each list, so that a selection survives a refresh. */
const renderedLists = new Map();

function showStatus(text) {
  document.getElementById('status').textContent = text;
}

async function sendCommand(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  showStatus(
    response.ok
      ? `Done at ${formatTime(Date.now())}`
      : (await response.json()).detail,
  );
  await refreshOverview();
}

function formatTime(time) {
  return new Date(time).toLocaleTimeString();
}

function createButton(textContent, onclick, ariaPressed = null) {
  return Object.assign(document.createElement('button'), {
    textContent,
    onclick,
    ariaPressed,
  });
}

function createRow(...cells) {
  const row = document.createElement('tr');
  cells.forEach(cell => row.insertCell().append(cell));
  return row;
}

/** Renders one item of each list of GET /overview. */
const ITEM_RENDERERS = {
  logins: login =>
    createRow(
      login.contractNumber,
      login.password,
      login.phone,
      login.description,
    ),
  staffLogins: login =>
    createRow(login.username, login.password, login.fullName),
  flatCodes: cells => createRow(...cells),
  cards: card => createRow(card.number, card.description),
  unclaimedCameras: camera => createRow(camera.serial, camera.requirement),
  messages: message =>
    createRow(formatTime(message.sentAt), message.phone, message.text),
  relayCommands: command =>
    createRow(formatTime(command.receivedAt), command.doorName, command.model),
  contracts: contract => new Option(contract.number, contract.id),
  faults: fault =>
    createRow(
      fault.system,
      ...FAULT_MODES.map(mode =>
        createButton(
          mode,
          () => sendCommand('PUT', `/faults/${fault.system}`, { mode }),
          mode === fault.mode,
        ),
      ),
    ),
  pendingPayments: payment =>
    createRow(
      formatTime(payment.createdAt),
      `${payment.amount / 100} ${payment.currency}`,
      ...['succeeded', 'failed'].map(paymentStatus =>
        createButton(paymentStatus, () =>
          sendCommand('POST', `/payments/${payment.id}/complete`, {
            paymentStatus,
          }),
        ),
      ),
    ),
};

async function refreshOverview() {
  const overview = await (await fetch('/overview')).json();
  for (const [listId, renderItem] of Object.entries(ITEM_RENDERERS)) {
    const json = JSON.stringify(overview[listId]);
    if (renderedLists.get(listId) !== json) {
      renderedLists.set(listId, json);
      document
        .getElementById(listId)
        .replaceChildren(...overview[listId].map(renderItem));
    }
  }
}

document
  .getElementById('contract-actions')
  .addEventListener('submit', event => {
    event.preventDefault();
    const fields = Object.fromEntries(new FormData(event.target));
    sendCommand('POST', event.submitter.value, {
      ...fields,
      amount: Number(fields.amount),
    });
  });

refreshOverview();
setInterval(refreshOverview, REFRESH_INTERVAL_MS);
