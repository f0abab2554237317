.button,
.chip,
.icon-button,
.text-button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-touchTarget);
  padding: var(--space-sm) var(--space-gutter);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-pill);
  background: none;
  text-decoration: none;
  cursor: pointer;
}

.button {
  border-color: var(--color-text);
  font-weight: 600;
}

.chip {
  padding-inline: var(--space-lg);
  font-size: var(--font-secondary);
  font-weight: 500;
}

.icon-button {
  width: var(--size-touchTarget);
  padding: 0;
  border: 0;
  background: var(--color-control);
}

.text-button {
  gap: var(--space-xs);
  padding-inline: 0;
  border: 0;
  font-size: var(--font-secondary);
  text-decoration: underline;
}

.button:hover,
.chip:hover,
.icon-button:enabled:hover,
a.card:hover {
  background: var(--color-control);
}

.button.primary,
.chip[aria-current],
.chip:has(:checked) {
  border-color: var(--color-selected);
  background: var(--color-selected);
  color: var(--color-ink);
}

:is(a, button, .button, .chip):active {
  opacity: var(--opacity-pressed);
}

button:disabled,
button[aria-disabled='true'] {
  opacity: var(--opacity-disabled);
  cursor: default;
}
