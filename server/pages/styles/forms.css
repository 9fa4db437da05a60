.field label {
  display: block;
  padding-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field-control {
  position: relative;
}

.field input {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--bar);
  color: inherit;
  font: inherit;
  /* Safari on iOS zooms the page when a smaller input is focused. */
  font-size: max(1rem, 16px);
  appearance: none;
  /* Keeps the label and the message in view when the input is focused. */
  scroll-margin: 40px 0 64px;
}

.field input:not(:last-child) {
  padding-right: 52px;
}

.field input[autocomplete='one-time-code'] {
  font-weight: 600;
  letter-spacing: 0.25em;
}

.field input:focus {
  --input-border: var(--primary);
  /* Visible in forced-colours mode, which removes shadows. */
  outline-color: transparent;
  box-shadow: 0 0 0 1px var(--input-border);
}

.field input[aria-invalid='true'] {
  --input-border: var(--error);
}

.field-control .button {
  --icon-size: 24px;
  position: absolute;
  inset: 4px 4px 4px auto;
  border-radius: 8px;
  color: var(--muted);
}

.field-message {
  display: flex;
  gap: 6px;
  margin-top: 6px;
  color: var(--muted);
  font-size: 0.875rem;
}

.field-error {
  color: var(--error);
}

.failure-alert {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--error-tint);
  color: var(--error);
  font-size: 0.875rem;
}
