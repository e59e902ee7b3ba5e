const REFRESH_MS = 3000;
const COPIED_MS = 1500;

document.addEventListener('click', async ({ target }) => {
  if (!(target instanceof HTMLButtonElement) || !target.dataset.copied) return;
  const code = target.previousElementSibling;
  if (!code) return;

  // Over plain HTTP on a local network there is no clipboard, and the selection is what remains.
  getSelection()?.selectAllChildren(code);
  await navigator.clipboard.writeText(code.textContent);
  const label = (target.dataset.label ??= target.textContent);
  target.textContent = target.dataset.copied;
  setTimeout(() => (target.textContent = label), COPIED_MS);
});

const asServed = new Map([...document.querySelectorAll('.tickets')].map((list) => [list, list.innerHTML]));

/** The tickets follow what the seller does. The form is left alone. */
async function refreshTickets() {
  const answer = await fetch(location.href).catch(() => null);
  if (!answer?.ok) return;

  const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
  for (const [list, served] of asServed) {
    const fresh = page.getElementById(list.id);
    if (!fresh || fresh.innerHTML === served) continue;
    asServed.set(list, fresh.innerHTML);
    list.replaceChildren(...fresh.childNodes);
  }
}

setInterval(() => document.hidden || refreshTickets(), REFRESH_MS);

export {};
