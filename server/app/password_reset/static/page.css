@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('Manrope-Medium.woff2') format('woff2');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('Manrope-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('Manrope-ExtraBold.woff2') format('woff2');
}

:root {
  --primary: #b53a0b;
  --primary-strong: #a23309;
  --page: #faf6f3;
  --surface: #ffffff;
  --field: #f4eeea;
  --text: #231713;
  --text-secondary: #6e5f58;
  --danger: #b42318;
  color-scheme: light;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding-bottom: 32px;
  background: var(--page);
  color: var(--text);
  font: 500 0.9375rem/1.5 Manrope, system-ui, sans-serif;
}

header {
  padding: 48px 16px 88px;
  border-radius: 0 0 32px 32px;
  background: linear-gradient(160deg, #2b1710, #6b2810);
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  color: var(--surface);
  font-size: 1.5rem;
  font-weight: 800;
}

main {
  width: calc(100% - 32px);
  max-width: 420px;
  margin: -48px auto 0;
  padding: 24px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 4px 20px rgb(43 23 16 / 8%);
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
}

main p {
  margin-top: 8px;
  color: var(--text-secondary);
}

strong {
  color: var(--text);
  font-weight: 700;
}

.icon {
  display: block;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  padding: 14px;
  border-radius: 16px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon.success {
  background: #d5f5e3;
  color: #0b6b3f;
}

.icon.warning {
  background: #fef0c7;
  color: #8a4b08;
}

label {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}

input,
button {
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

.field {
  position: relative;
}

.field input {
  width: 100%;
  padding: 0 4.5rem 0 16px;
  background: var(--field);
  color: inherit;
  /* iOS zooms in on a focused field with smaller text. */
  font-size: 1rem;
  outline-color: var(--text);
  outline-offset: -2px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.field input[aria-invalid='true'] {
  outline: 2px solid var(--danger);
}

button {
  font-weight: 700;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.7;
}

.field button {
  position: absolute;
  inset: 0 0 0 auto;
  padding: 0 16px;
  background: none;
  color: var(--primary-strong);
}

button[type='submit'] {
  width: 100%;
  margin-top: 24px;
  background: var(--primary);
  color: var(--surface);
  font-size: 1rem;
}

button[type='submit']:hover {
  background: var(--primary-strong);
}

.note {
  font-size: 0.8125rem;
}

.note.error {
  color: var(--danger);
  font-weight: 700;
}

.note.footnote {
  margin-top: 16px;
  text-align: center;
}
