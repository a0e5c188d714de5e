* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100svh;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  display: grid;
  gap: 20px;
  width: min(100%, 400px);
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.03em;
  text-wrap: balance;
}

b,
strong,
label {
  font-weight: 600;
}

small,
label {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

svg {
  flex: none;
  width: var(--icon-size, 16px);
  height: var(--icon-size, 16px);
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}

.intro {
  display: grid;
  justify-items: center;
  gap: 12px;
  text-align: center;
}

.intro p {
  color: var(--text-secondary);
}

.footnote {
  text-align: center;
}

.failure {
  padding: 32px 24px;
  border-radius: 22px;
  background: var(--surface);
}

.failure h1 {
  font-size: 1.375rem;
}

.host,
.banner,
.error {
  display: flex;
  align-items: center;
  gap: 8px;
  text-align: left;
}

.host b {
  color: var(--text-primary);
}

.banner {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--control);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.badge {
  --icon-size: 20px;
  display: flex;
  padding: 8px;
  border-radius: 50%;
  background: var(--control);
  color: var(--text-secondary);
}

.badge.large {
  --icon-size: 24px;
  padding: 16px;
}

.permissions {
  padding: 0 16px;
  border-radius: 22px;
  background: var(--surface);
}

.permissions li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.permissions p {
  flex: 1;
  padding: 12px 0;
}

.permissions li + li p {
  border-top: 1px solid var(--separator);
}

form,
.field {
  display: grid;
  gap: 8px;
}

.field {
  margin-bottom: 12px;
}

.field > :not(input) {
  padding: 0 4px;
}

input {
  width: 100%;
  min-height: 60px;
  border: 1.5px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: min(1.625rem, 10vw);
  font-weight: 700;
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}

input::placeholder {
  color: var(--outline);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

input:focus {
  outline: 2px solid var(--text-primary);
  outline-offset: -2px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 54px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: -0.02em;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 100ms;
}

.button.primary {
  background: var(--action-primary);
  color: var(--on-action-primary);
}

.button:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

.button:hover {
  opacity: 0.85;
}

.button:active,
.button:disabled {
  opacity: 0.7;
}
