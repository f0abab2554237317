const BANNER_DURATION_MS = 20_000;

/** Shows a banner like the system's. A banner with the same id is replaced. */
export function showBanner({
  id,
  title,
  body,
}: {
  id: string;
  title: string;
  body: string;
}): void {
  document.getElementById(id)?.remove();
  const banner = Object.assign(document.createElement('aside'), {
    id,
    role: 'alert',
    className: 'notification-banner',
  });
  banner.append(
    Object.assign(document.createElement('strong'), {textContent: title}),
    body,
  );
  document.addEventListener('pointerdown', () => banner.remove(), {once: true});
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
