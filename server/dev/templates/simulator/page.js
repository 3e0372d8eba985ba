const REFRESH_INTERVAL_MS = 1000;
const LISTED_MESSAGE_COUNT = 20;
const FIRST_NAMES = ['Elena', 'Owen', 'Victor', 'Joanne', 'Samir', 'Marcus', 'Nina', 'Grace'];
const LAST_NAMES = ['Marsh', 'Castillo', 'Pike', 'Haddad', 'Brandt', 'Bell', 'Ito', 'Novak'];
const AREA_CODES = ['415', '510', '628', '650', '707', '831', '916', '925'];

const organisationSelect = document.querySelector('#organisation');
const leadForm = document.querySelector('#lead-form');
const inboundForm = document.querySelector('#inbound-form');
let organisations = [];

async function sendRequest(path, body, headers = {}) {
  const options = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  };
  const response = await fetch(path, options);
  const content = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new Error(content.message);
  return content;
}

const pickItem = (items) => items[Math.floor(Math.random() * items.length)];
const getScenario = () => document.querySelector('[name=scenario]:checked').value;
const getOrganisation = () => organisations.find(({ id }) => id === organisationSelect.value);
const formatCode = (code) => code[0].toUpperCase() + code.slice(1).replaceAll('_', ' ');

function createFictionalNumber() {
  return `+1 ${pickItem(AREA_CODES)} 555 0${120 + Math.floor(Math.random() * 80)}`;
}

function fillForms() {
  const name = `${pickItem(FIRST_NAMES)} ${pickItem(LAST_NAMES)}`;
  leadForm.elements.name.value = name;
  leadForm.elements.phone.value = createFictionalNumber();
  leadForm.elements.email.value = `${name.toLowerCase().replace(' ', '.')}@example.com`;
  inboundForm.elements.fromNumber.value = createFictionalNumber();
}

function handleSubmit(form, submitFields) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const output = form.querySelector('output');
    try {
      output.value = await submitFields(Object.fromEntries(new FormData(form)));
      output.className = '';
      fillForms();
    } catch (error) {
      output.value = error.message;
      output.className = 'error';
    }
  });
}

/** Replaces the list only when `rows` changed, so that selected text stays selected. */
function renderRows(list, rows) {
  if (list.dataset.rows === JSON.stringify(rows)) return;
  list.dataset.rows = JSON.stringify(rows);
  const items = rows.map(({ title, badge, text, isLive }) => {
    const item = document.createElement('li');
    item.classList.toggle('live', Boolean(isLive));
    for (const [tagName, content] of Object.entries({ strong: title, small: badge, p: text })) {
      item.appendChild(document.createElement(tagName)).textContent = content;
    }
    return item;
  });
  list.replaceChildren(...items);
}

function renderAgents() {
  const agents = getOrganisation()?.agents ?? [];
  inboundForm.elements.toNumber.replaceChildren(
    ...agents.map(({ name, number }) => new Option(`${name}, ${number}`, number)),
  );
}

async function loadOrganisations() {
  const latestOrganisations = await sendRequest('/dev/organisations');
  if (JSON.stringify(latestOrganisations) === JSON.stringify(organisations)) return;
  organisations = latestOrganisations;
  const selectedId = organisationSelect.value;
  organisationSelect.replaceChildren(
    ...organisations.map(({ id, name }) => new Option(name, id, false, id === selectedId)),
  );
  renderAgents();
}

async function refreshLists() {
  await loadOrganisations();
  const messages = await sendRequest('/dev/mailbox');
  renderRows(
    document.querySelector('#mailbox'),
    messages
      .slice(0, LISTED_MESSAGE_COUNT)
      .map(({ subject, to, text }) => ({ title: subject, badge: to, text })),
  );
  const calls = await sendRequest(`/dev/organisations/${organisationSelect.value}/calls`);
  renderRows(
    document.querySelector('#calls'),
    calls.map((call) => ({
      title: call.name || 'Withheld number',
      badge: formatCode(call.outcome || call.status),
      text: call.latestLine ?? formatCode(call.direction),
      isLive: call.isLive,
    })),
  );
}

async function refreshRepeatedly() {
  try {
    if (!document.hidden) await refreshLists();
  } finally {
    setTimeout(refreshRepeatedly, REFRESH_INTERVAL_MS);
  }
}

handleSubmit(document.querySelector('#scenario-form'), async () => {
  const choice = { scenario: getScenario(), organisationId: organisationSelect.value };
  await sendRequest('/dev/scenarios', choice);
  return 'Set. Now use “Call now with agent” on a lead.';
});
handleSubmit(leadForm, async (fields) => {
  const { id, intakeSecret } = getOrganisation();
  await sendRequest('/dev/scenarios', { scenario: getScenario(), phone: fields.phone });
  await sendRequest(`/intake/${id}`, fields, { 'X-Intake-Secret': intakeSecret });
  return `Posted ${fields.name || fields.phone}.`;
});
handleSubmit(inboundForm, async (fields) => {
  if (!fields.toNumber) throw new Error('Activate an agent that has a phone number first.');
  await sendRequest('/dev/inbound-calls', { ...fields, scenario: getScenario() });
  return 'Calling.';
});
organisationSelect.addEventListener('change', renderAgents);
fillForms();
refreshRepeatedly();
