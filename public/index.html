<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f8f9fa" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#020c1b" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Painted before any script runs. A test holds these to src/constants/colors.ts. */
      :root {
        --background: #f8f9fa;
        --text: #0a192f;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #020c1b;
          --text: #e8f4f8;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: var(--background);
        color: var(--text);
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* Two rings, so that one of them shows on any ground. Text fields draw their own. */
      :focus-visible {
        outline: none;
      }
      :focus-visible:not(input, textarea, [tabindex='-1']) {
        outline: 2px solid var(--text);
        outline-offset: 1px;
        box-shadow: 0 0 0 4px var(--background);
        z-index: 1;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="de">Gerla braucht JavaScript.</p>
      <p lang="fr">Gerla a besoin de JavaScript.</p>
      <p lang="it">Gerla richiede JavaScript.</p>
      <p lang="en">Gerla needs JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
