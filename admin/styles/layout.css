.column {
  max-width: 880px;
  margin-inline: auto;
  padding: var(--space-gutter);
}

main.column {
  padding-bottom: var(--size-seekButton);
}

.column.narrow {
  max-width: 460px;
  padding-top: 8vh;
}

.stack,
.stack-tight,
.stack-loose {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-md);
}

.stack-tight {
  gap: var(--space-xs);
}

.stack-loose {
  gap: var(--space-gutter);
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.spread {
  justify-content: space-between;
}

.grow {
  flex: 1 1 12rem;
  min-width: 0;
}

.grow-narrow {
  flex: 1 1 7rem;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: var(--space-md);
}

.centered {
  justify-items: center;
  text-align: center;
}

.site-header {
  border-bottom: 1px solid var(--color-divider);
}

.site-header .column {
  padding-block: var(--space-md);
}

.site-header .lucide {
  width: var(--size-icon);
  height: var(--size-icon);
  color: var(--color-accent);
}

@media (max-width: 44em) {
  .site-header nav {
    order: 1;
    width: 100%;
    gap: var(--space-xs);
  }

  .site-header nav .chip {
    flex: auto;
    padding-inline: var(--space-sm);
  }
}

.emblem {
  display: grid;
  place-items: center;
  width: var(--size-playButton);
  height: var(--size-playButton);
  margin-bottom: var(--space-md);
  border: 2px solid var(--color-text);
  border-radius: var(--radius-pill);
  box-shadow: 0 0 28px -6px var(--color-glow);
}

.emblem .lucide {
  width: 40%;
  height: 40%;
  color: var(--color-accent);
}

.card {
  padding: var(--space-card);
  border-radius: var(--radius-card);
  background: var(--color-card);
}

@media (min-width: 44em) {
  section.card {
    padding: var(--space-xl);
  }
}

.divided > * {
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-divider);
}

.divided > :last-child {
  padding-bottom: 0;
}

.notice {
  display: flex;
  gap: var(--space-md);
  border: 1px solid var(--color-divider);
}

.notice > .lucide {
  margin-top: 2px;
  color: var(--color-accent);
}

.notice .button {
  margin-top: var(--space-sm);
}

.skeleton {
  height: var(--size-playButton);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 1s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: var(--opacity-disabled);
  }
}

dialog {
  width: 28rem;
  padding: var(--space-xl);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: linear-gradient(var(--gradient-0), var(--gradient-1));
  color: inherit;
}

dialog::backdrop {
  background: var(--color-scrim);
}
