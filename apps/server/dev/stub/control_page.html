<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Tutti stub server</title>
<link rel="icon" href="data:," />
<style>
:root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif;
 --page: light-dark(#f2f2f7, #000); --card: light-dark(#fff, #1c1c1e); --separator: light-dark(#d8d8dc, #38383a);
 --secondary: light-dark(#636366, #98989f); --accent: light-dark(#005ecc, #409cff); }
body { max-width: 760px; margin: 0 auto; padding: 24px 16px; background: var(--page); }
header { display: flex; align-items: center; justify-content: space-between; }
h1 { margin: 0; font-size: 24px; }
h2 { margin: 24px 0 8px; font-size: 16px; }
p { margin: 4px 0; color: var(--secondary); }
a, button { color: var(--accent); font-weight: 600; }
button, input, select { box-sizing: border-box; height: 40px; padding: 0 12px; border: 0; border-radius: 10px; background: var(--page); font-size: 15px; }
button { background: var(--card); cursor: pointer; }
label { display: grid; gap: 2px; color: var(--secondary); font-size: 12px; }
.card { padding: 0 16px; border-radius: 12px; background: var(--card); }
.row { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: space-between; padding: 12px 0; overflow-wrap: anywhere; }
.row + .row { border-top: 1px solid var(--separator); }
.row strong { width: 88px; text-transform: capitalize; }
.row label:last-child { flex: 1; }
input[type='number'] { width: 104px; }
#emails:empty::before { display: block; padding: 16px 0; color: var(--secondary); content: 'No mail yet. Ask for a sign-in link in the app.'; }
</style>
</head>
<body>
<header><h1>Tutti stub server</h1><button id="reset" type="button">Reset</button></header>
<p id="status" role="status">Stands in for the five engines and the mail server. Changes apply at once.</p>
<main>
<h2>Inbox</h2>
<div id="emails" class="card"></div>
<h2>Engines</h2>
<div id="engines" class="card"></div>
</main>
<template id="email-row"><div class="row"><span></span><a target="_blank">Open sign-in link</a></div></template>
<template id="engine-row">
<form class="row">
<strong></strong>
<label>Mode <select name="mode"><option value="ok">OK</option><option value="error">Error</option><option value="timeout">Timeout</option><option value="rate_limited">Rate limited</option><option value="blocked">Blocked</option><option value="truncated">Truncated</option></select></label>
<label>Latency (ms) <input name="latencyMs" type="number" min="0" /></label>
<label>Fixed output <input name="outputText" placeholder="None" /></label>
</form>
</template>
<script type="module">
const MAX_EMAIL_COUNT = 10;
let renderedEmails = '';

async function callStub(path, options) {
  const response = await fetch(path, options);
  if (!response.ok) document.querySelector('#status').textContent = await response.text();
  return response;
}

function cloneTemplate(id) {
  return document.getElementById(id).content.firstElementChild.cloneNode(true);
}

function createEngineRow([name, config]) {
  const form = cloneTemplate('engine-row');
  const { mode, latencyMs, outputText } = form.elements;
  form.ariaLabel = name;
  form.querySelector('strong').textContent = name;
  mode.value = config.mode;
  latencyMs.value = config.latencyMs;
  outputText.value = config.outputText ?? '';
  form.addEventListener('change', () => {
    if (!form.reportValidity()) return;
    const body = JSON.stringify({ mode: mode.value, latencyMs: Number(latencyMs.value), outputText: outputText.value || null });
    callStub(`/engines/${name}`, { method: 'PUT', body });
  });
  return form;
}

function createEmailRow({ to, link }) {
  const row = cloneTemplate('email-row');
  row.querySelector('span').textContent = to;
  row.querySelector('a').href = link;
  return row;
}

async function renderEngines() {
  const configs = await (await callStub('/engines')).json();
  document.querySelector('#engines').replaceChildren(...Object.entries(configs).map(createEngineRow));
}

async function renderEmails() {
  const emails = await (await callStub('/emails')).text();
  if (emails === renderedEmails) return;
  renderedEmails = emails;
  const rows = JSON.parse(emails).slice(0, MAX_EMAIL_COUNT).map(createEmailRow);
  document.querySelector('#emails').replaceChildren(...rows);
}

document.querySelector('#reset').addEventListener('click', async () => {
  await callStub('/reset', { method: 'POST' });
  await Promise.all([renderEngines(), renderEmails()]);
});
setInterval(renderEmails, 2000);
await Promise.all([renderEngines(), renderEmails()]);
</script>
</body>
</html>
