.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 8px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

.button:active:not(:disabled) {
  opacity: 0.7;
}

.button[aria-busy='true'] {
  cursor: progress;
}

.button-filled {
  min-height: 52px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
}

.button-outlined {
  border-color: currentColor;
  font-variant-numeric: tabular-nums;
}

.button-outlined:disabled {
  border-color: var(--border);
  color: var(--muted);
  cursor: default;
}

.button-text:active {
  background: var(--muted-tint);
}

/* The transparent touch target already provides part of the gap. */
.stack > .button-text {
  margin: -8px 0;
}

.preferences .button {
  color: var(--muted);
}

.tabs {
  display: flex;
  gap: 4px;
  padding: 4px;
  border-radius: 12px;
  background: var(--muted-tint);
}

.tabs .button {
  flex: 1;
  border-radius: 8px;
  color: var(--muted);
}

.tabs .button[aria-selected='true'] {
  border-color: var(--primary);
  background: var(--card);
  color: var(--primary);
}

.spinner {
  flex: none;
  width: 1.125em;
  height: 1.125em;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: rotation 0.8s linear infinite;
}

@keyframes rotation {
  to {
    transform: rotate(1turn);
  }
}

@media (prefers-reduced-motion: reduce) {
  .spinner {
    animation-duration: 2.4s;
  }
}
