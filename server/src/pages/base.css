/* assets.js adds the font faces and one variable for each colour of the app's palettes. */

* {
  box-sizing: border-box;
  margin: 0;
}

/* 20 pixels, unless the reader has chosen a larger default. */
html {
  font-size: 125%;
  color-scheme: light dark;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 4px 16px 32px;
  background: var(--background);
  color: var(--text);
  font-family: 'Work Sans', sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

body:not(.wide) {
  max-width: 32rem;
}

h1,
h2 {
  line-height: 1.2;
  letter-spacing: -0.015em;
}

/* Large sizes follow the viewport's width, so that an enlarged root font does not break a word. */
h1 {
  font-size: clamp(1.2rem, 9vw, 2.2rem);
}

h2 {
  font-size: clamp(1.05rem, 7.5vw, 1.3rem);
  font-weight: 600;
}

a,
.link {
  color: var(--accent);
  font-weight: 600;
}

button,
input,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.row > * {
  flex: auto;
}

.muted {
  color: var(--textMuted);
  font-size: 0.9rem;
}

.text {
  white-space: pre-wrap;
}

.brand {
  display: inline-block;
  padding: 12px 8px;
  font-size: 1.1rem;
  font-weight: 700;
  text-decoration: none;
}

.hero {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 20px;
  padding: clamp(24px, 5vw, 36px);
  border-radius: 32px;
  background: linear-gradient(135deg, var(--gradientStart), var(--gradientEnd));
  color: var(--onStrong);
}

.hero p {
  margin-top: 6px;
  color: var(--onStrongMuted);
}

.card {
  overflow: hidden;
  border-radius: 24px;
  background: var(--surface);
}

.padded {
  padding: clamp(20px, 4vw, 32px);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 60px;
  padding: 10px 20px;
  border: 1px solid var(--surfaceStrongBorder);
  border-radius: 32px;
  background: var(--surfaceStrong);
  color: var(--onStrong);
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

form > .button {
  width: 100%;
}

.button.secondary {
  border-color: var(--outlineSubtle);
  background: var(--surface);
  color: var(--text);
}

.button.danger {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--onAccent);
}

.link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font-size: 0.9rem;
  text-decoration: underline;
  cursor: pointer;
}

.button:active,
.link:active {
  opacity: 0.7;
}

.field {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.label {
  padding: 0;
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: 60px;
  padding: 14px 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

textarea {
  resize: vertical;
}

.input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.choice {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 60px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--surfaceMuted);
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 26px;
  height: 26px;
  accent-color: var(--accent);
}

.error {
  color: var(--danger);
  font-weight: 600;
}

.success {
  color: var(--success);
  font-weight: 600;
}

.code {
  padding: 16px 8px;
  border-radius: 16px;
  background: var(--surfaceMuted);
  font-size: min(9vw, 1.5rem);
  font-weight: 700;
  letter-spacing: 3px;
  text-align: center;
  user-select: all;
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
}

footer {
  padding: 32px 8px 0;
}

footer p {
  width: 100%;
}
