<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Domivo control panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <header>
      <h1>Domivo control panel</h1>
      <p id="status" role="status"></p>
    </header>
    <main>
      <section class="wide">
        <h2>Test logins</h2>
        <table>
          <thead>
            <tr>
              <th>Contract</th>
              <th>Password</th>
              <th>Phone</th>
              <th>Shows</th>
            </tr>
          </thead>
          <tbody id="logins"></tbody>
        </table>
      </section>
      <section>
        <h2>Received SMS</h2>
        <table>
          <tbody id="messages" data-empty="No messages yet"></tbody>
        </table>
      </section>
      <section>
        <h2>Staff console logins</h2>
        <table>
          <tbody id="staffLogins"></tbody>
        </table>
      </section>
      <section>
        <h2>My Complex codes</h2>
        <table>
          <tbody id="flatCodes"></tbody>
        </table>
      </section>
      <section>
        <h2>Test cards</h2>
        <table>
          <tbody id="cards"></tbody>
        </table>
      </section>
      <section>
        <h2>Contract actions</h2>
        <form id="contract-actions">
          <label
            >Contract
            <select id="contracts" name="contractId"></select
          ></label>
          <label
            >Amount (negative for a bank payment)
            <input name="amount" type="number" step="0.01" value="350" required
          /></label>
          <label
            >Number plate <input name="plate" value="A123BC77" required
          /></label>
          <label
            >Service
            <select name="kind">
              <option value="tv">TV</option>
              <option value="cctv">Cameras</option>
            </select></label
          >
          <label
            >Service status
            <select name="status">
              <option value="suspended">Suspended</option>
              <option value="active">Active</option>
            </select></label
          >
          <div>
            <button value="/charges">Post a charge</button>
            <button value="/plates">Present the plate</button>
            <button value="/lost-credits">Add an uncredited payment</button>
            <button value="/tickets/answer">Answer tickets</button>
            <button value="/requests/advance">Advance service requests</button>
            <button value="/important-messages">Message the building</button>
            <button value="/outages">Announce an outage</button>
            <button value="/charge-reminders">Send charge reminders</button>
            <button value="/services/status">Set the service status</button>
            <button value="/tokens/expire">Expire tokens</button>
            <button value="/flat-codes">Issue a My Complex code</button>
            <button value="/calls">Ring the intercom</button>
          </div>
        </form>
      </section>
      <section>
        <h2>Relay commands</h2>
        <table>
          <tbody id="relayCommands" data-empty="No commands yet"></tbody>
        </table>
      </section>
      <section>
        <h2>Faults</h2>
        <table>
          <tbody id="faults"></tbody>
        </table>
      </section>
      <section>
        <h2>Pending payments</h2>
        <table>
          <tbody id="pendingPayments" data-empty="No pending payments"></tbody>
        </table>
      </section>
      <section>
        <h2>Unclaimed cameras</h2>
        <table>
          <tbody
            id="unclaimedCameras"
            data-empty="No unclaimed cameras"
          ></tbody>
        </table>
      </section>
    </main>
  </body>
</html>
