@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f5f5f7;
  --foreground: #1c1c1e;
  --foreground-muted: #5e5e63;
  --primary: #14732f;
  --on-primary: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --foreground: #ffffff;
    --foreground-muted: #98989f;
    --primary: #30d158;
    --on-primary: #04210d;
  }
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.45 Inter, system-ui, sans-serif;
}

main {
  box-sizing: border-box;
  width: 100%;
  max-width: 26rem;
  padding: 24px;
}

h1 {
  margin: 16px 0 12px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  margin: 0 0 24px;
  color: var(--foreground-muted);
}

.note {
  margin: 24px 0 0;
  font-size: 0.8125rem;
}

.qr-code {
  display: block;
  width: 100%;
  margin-bottom: 16px;
  border-radius: 20px;
}

.button {
  display: block;
  padding: 14px 24px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  background: rgb(48 209 88 / 14%);
  color: var(--primary);
}

.button:active {
  opacity: 0.7;
}

.button:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
