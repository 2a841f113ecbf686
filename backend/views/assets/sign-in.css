@font-face {
  font-family: Inter;
  font-weight: 500;
  font-display: swap;
  src: url(inter-latin-500-normal.woff2);
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(inter-latin-700-normal.woff2);
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url(inter-latin-800-normal.woff2);
}

:root {
  color-scheme: light dark;
  --accent: #635bff;
  --accent-text: #5a51ff;
  --wash: #f3eeff;
  --canvas: #fff;
  --field: #fff;
  --panel: #f5f3ff;
  --hairline: #d9ddf0;
  --field-edge: #8690ca;
  --text: #111827;
  --second: #4b5563;
  --faint: #656d7c;
  --good: #0a7c57;
  --good-wash: #ecfdf5;
  --bad: #da1212;
  --bad-wash: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: #6b5cff;
    --accent-text: #9286ff;
    --wash: #26204a;
    --canvas: #0b0b12;
    --field: #141625;
    --panel: #1b1e31;
    --hairline: #343a55;
    --field-edge: #586390;
    --text: #f2f3f8;
    --second: #a7adc6;
    --faint: #9095ac;
    --good: #34d399;
    --good-wash: #0f2e22;
    --bad: #f87171;
    --bad-wash: #3a1216;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font:
    500 0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--canvas);
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: clamp(12px, 4vh, 40px) 16px;
  background: var(--wash);
  border-radius: 0 0 24px 24px;
}

main {
  max-width: 432px;
  margin: 0 auto;
  padding: clamp(16px, 4vh, 40px) 16px 24px;
}

h1,
.wordmark {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.wordmark span {
  color: var(--accent-text);
}

strong {
  font-weight: 700;
  color: var(--text);
}

.lead {
  margin: 8px 0 20px;
  color: var(--second);
}

.aside {
  margin-top: 16px;
  font-size: 0.8125rem;
  color: var(--faint);
  text-align: center;
  text-wrap: balance;
}

.panel {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--panel);
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  color: var(--second);
}

input {
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border: 1px solid var(--field-edge);
  border-radius: 16px;
  font: inherit;
  /* Any smaller, and iOS zooms the page on focus. */
  font-size: 1rem;
  color: inherit;
  background: var(--field);
}

input::placeholder {
  color: var(--faint);
}

input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--bad);
  outline-color: var(--bad);
}

#code {
  padding-inline: 0.4em 0;
  font-size: 2rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.4em;
  text-align: center;
}

.problem {
  margin-top: 8px;
  font-size: 0.8125rem;
  color: var(--bad);
}

.notice {
  margin-top: 16px;
  padding: 16px;
  border-radius: 16px;
  color: var(--bad);
  background: var(--bad-wash);
}

.resent {
  margin-block: -8px 12px;
  padding: 8px 16px;
  border-radius: 16px;
  font-size: 0.8125rem;
  color: var(--good);
  background: var(--good-wash);
}

.countdown {
  display: flex;
  justify-content: space-between;
  margin: 12px 0 8px;
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  color: var(--second);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--hairline);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

button {
  width: 100%;
  min-height: 56px;
  margin-top: 20px;
  border: 0;
  border-radius: 999px;
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  color: #fff;
  background: var(--accent);
  cursor: pointer;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  margin-top: 8px;
}

.bare {
  display: grid;
  place-items: center;
  width: auto;
  min-height: 48px;
  margin: 0;
  padding: 0 16px;
  border-radius: 999px;
  font-size: 0.9375rem;
  font-weight: 700;
  color: var(--accent-text);
  background: none;
  text-decoration: none;
}

:is(button, a):active {
  opacity: 0.7;
}

:is(button, a):focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
