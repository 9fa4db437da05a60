* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
  text-size-adjust: 100%;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

noscript p {
  margin: 20px;
  text-align: center;
}

/* Anchored to the top, so that the tabs stay still when the card resizes. */
.page {
  max-width: 440px;
  margin: 0 auto;
  padding: clamp(16px, 20vh - 100px, 96px) min(20px, 5vw) 20px;
}

.brand {
  display: grid;
  justify-items: center;
  gap: 4px;
  font-size: 1.5rem;
  font-weight: 700;
  text-align: center;
}

.brand img {
  max-width: 100%;
  height: clamp(48px, 9vh, 72px);
}

.card {
  margin: 16px 0 12px;
  padding: min(20px, 5.2vw);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.title {
  outline: none;
  font-size: 1.25rem;
  line-height: 1.3;
  text-align: center;
  text-wrap: balance;
}

.description {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

.description strong {
  display: block;
  margin: 2px 0;
  color: var(--text);
  font-size: 1rem;
  font-weight: 600;
}

.status {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 8px 0;
}

.status-icon {
  --icon-size: 48px;
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}

.preferences {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
}

.icon {
  display: block;
  flex: none;
  width: var(--icon-size, 1.25rem);
  height: var(--icon-size, 1.25rem);
  fill: currentColor;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
