@font-face {
  font-family: Title;
  src: url(title.ttf);
}
@font-face {
  font-family: Text;
  src: url(text.ttf);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
:root {
  color-scheme: light dark;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
body {
  max-width: 1160px;
  margin: auto;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Text,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
code {
  font:
    1.0625rem/1.25 Title,
    sans-serif;
}
h1 {
  font-size: 2.25rem;
}
h2 {
  font-size: 1.375rem;
}
section {
  display: grid;
  gap: 12px;
  align-content: start;
  margin-top: 28px;
}
.hint {
  color: var(--muted);
  font-size: 0.8125rem;
}
.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 2px 8px rgb(10 25 47 / 6%);
}
[role='alert'] {
  margin-top: 20px;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
  align-items: center;
  padding: 28px 24px;
  border-radius: 22px;
  background: linear-gradient(135deg, var(--heroStart), var(--heroEnd));
  color: var(--onDark);
  > div {
    flex: 1 1 240px;
  }
  svg {
    width: 72px;
    fill: none;
    stroke: currentColor;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  a {
    color: inherit;
    outline-color: var(--onDark);
  }
}
nav {
  display: flex;
  gap: 8px;
  a {
    display: grid;
    place-items: center;
    min-width: 44px;
    min-height: 44px;
    border: 1px solid var(--onDarkFaint);
    border-radius: 22px;
    text-decoration: none;
  }
  [aria-current='true'] {
    background: var(--onDark);
    color: var(--navy);
  }
}

.columns {
  display: grid;
  column-gap: 20px;
  @media (width >= 860px) {
    grid-template-columns: 1fr 340px;
  }
}
.pairs {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr));
  gap: 16px 28px;
  margin-bottom: 12px;
  padding: 0;
}
.offer {
  display: grid;
  grid-template-columns: auto 1fr 72px;
  gap: 12px;
  align-items: center;
  img,
  .no-photo {
    width: 56px;
    height: 56px;
    border-radius: 14px;
    background: var(--brandTint);
    object-fit: cover;
  }
}

label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 0.8125rem;
}
input,
select,
button {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 14px;
  font:
    0.9375rem Text,
    sans-serif;
}
input,
select {
  width: 100%;
  border: 1px solid var(--outline);
  background: var(--card);
  color: var(--text);
  text-overflow: ellipsis;
}
button,
.badge {
  border: 0;
  background: var(--brandTint);
  color: var(--brand);
}
button {
  cursor: pointer;
  &:active {
    opacity: 0.8;
  }
}
.primary {
  min-height: 54px;
  background: var(--brand);
  color: var(--onBrand);
  font:
    1.0625rem Title,
    sans-serif;
}
.badge {
  padding: 4px 14px;
  border-radius: 999px;
}
.danger {
  background: var(--dangerTint);
  color: var(--danger);
}
[role='switch'] {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 0;
  background: none;
  color: inherit;
  text-align: left;
  &::after {
    content: '';
    flex: none;
    width: 52px;
    height: 32px;
    border-radius: 16px;
    background: radial-gradient(
      circle at var(--knob, 16px),
      var(--card) 12px,
      var(--track, var(--outline)) 13px
    );
  }
  &[aria-checked='true'] {
    --knob: 36px;
    --track: var(--brand);
  }
}

.tickets {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 20px;
  scroll-margin-top: 40vh;
}
.ticket {
  gap: 8px;
  align-content: start;
  justify-items: center;
  text-align: center;
  code {
    font-size: 1.375rem;
    letter-spacing: 0.08em;
    user-select: all;
  }
  form,
  button {
    width: 100%;
  }
}
.qr {
  width: 176px;
  height: 176px;
  border-radius: 14px;
}

@media (width < 400px) {
  body,
  .card {
    padding: 12px;
  }
  h1 {
    font-size: 1.875rem;
  }
}
