import { html, raw } from 'hono/html';

import { darkColors, darkTones, lightColors, lightTones, type Colors, type Tones } from '@/constants/colors';
import { mark } from '@/constants/mark';
import { LANGUAGES } from '@domain/languages';

import { orderForm } from './orderForm';
import { myTickets, sampleTickets } from './tickets';
import { CUSTOMER_PAGE, wordsFor, type Visit } from './visit';

function palette(colors: Colors, tones: Tones) {
  const all = Object.entries({ ...colors, dangerTint: tones.danger.ground });
  return `:root { ${all.map(([name, value]) => `--${name}: ${value};`).join(' ')} }`;
}

const TOKENS = raw(
  `<style>${palette(lightColors, lightTones)} @media (prefers-color-scheme: dark) { ${palette(darkColors, darkTones)} }</style>`,
);

function hero({ language, seller }: Visit) {
  const words = wordsFor(language);
  return html`<header>
    <svg viewBox="0 0 ${mark.side} ${mark.side}" stroke-width="${mark.strokeWidth}" aria-hidden="true">
      <path d="${mark.path}" />
    </svg>
    <div>
      <p>Gerla · ${words.title}</p>
      <h1>${seller.shopName}</h1>
      <p>${words.intro} <a href="/" target="gerla">${words.openApp}</a></p>
    </div>
    <nav aria-label="${words.language}">
      ${LANGUAGES.map((other) => html`<a href="?language=${other}" aria-current="${String(other === language)}">${other.toUpperCase()}</a>`)}
    </nav>
  </header>`;
}

function signalSwitches({ language, signal }: Visit) {
  const words = wordsFor(language);
  const toggle = (name: keyof typeof signal) =>
    html`<button
      role="switch"
      aria-checked="${String(signal[name])}"
      name="${name}"
      value="${signal[name] ? 'off' : 'on'}"
    >
      ${words[name]}
    </button>`;
  return html`<form class="card" method="post">
    ${toggle('offline')} ${toggle('slow')}
    <p class="hint">${words.signalHint}</p>
  </form>`;
}

const section = (title: string, content: unknown) =>
  html`<section aria-label="${title}">
    <h2>${title}</h2>
    ${content}
  </section>`;

export function layout(visit: Visit) {
  const words = wordsFor(visit.language);
  return html`<!doctype html>
    <html lang="${visit.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title} · Gerla</title>
        <link rel="icon" href="/favicon.ico" />
        <link rel="stylesheet" href="${CUSTOMER_PAGE}/page.css" />
        <script type="module" src="${CUSTOMER_PAGE}/page.js"></script>
        ${TOKENS}
      </head>
      <body>
        ${hero(visit)}
        <main>
          ${visit.problem && html`<p class="card danger" role="alert">${words.problem[visit.problem]}</p>`}
          <div class="columns">
            ${section(words.reserve, orderForm(visit))}
            <div>
              ${section(words.signal, signalSwitches(visit))}
              ${section(words.mine, html`<div id="mine" class="tickets">${myTickets(visit)}</div>`)}
            </div>
          </div>
          ${section(
            words.samples,
            html`<p class="hint">${words.samplesHint}</p>
              <div id="samples" class="tickets">${sampleTickets(visit)}</div>`,
          )}
        </main>
      </body>
    </html>`;
}
