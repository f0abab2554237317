fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: var(--space-sm);
  padding: 0;
}

.field-label {
  font-size: var(--font-secondary);
  font-weight: 500;
}

.field-error {
  color: var(--color-accent);
  font-size: var(--font-secondary);
  font-weight: 500;
}

input:not(.hidden-input),
select,
textarea {
  width: 100%;
  min-height: var(--size-touchTarget);
  padding: var(--space-md) var(--space-lg);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-thumbnail);
  background: none;
  line-height: 1.25;
}

input:not(.hidden-input):read-only {
  border-color: var(--color-divider);
}

:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--color-accent);
  box-shadow: 0 0 0 1px var(--color-accent);
}

textarea {
  resize: vertical;
}

option {
  background: var(--gradient-1);
}

/* Covers its label, which is drawn as a chip or a button. */
.hidden-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

progress {
  appearance: none;
  width: 100%;
  height: var(--space-sm);
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--color-accent);
}

progress::-moz-progress-bar {
  background: var(--color-accent);
}
