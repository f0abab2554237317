.session-link {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  height: 100%;
  padding: var(--space-md);
  text-decoration: none;
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-playButton);
  height: var(--size-seekButton);
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  background: var(--color-control);
  color: var(--color-accent);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

audio,
video {
  width: 100%;
  max-height: 60vh;
}

video,
.poster {
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-thumbnail);
  background: var(--color-scrim);
}

.poster {
  width: min(100%, 24rem);
  margin-inline: auto;
  object-fit: cover;
}

.caption {
  min-height: 2lh;
  text-align: center;
}

.details dd {
  white-space: pre-line;
}
