const BYTES_PER_MEGABYTE = 1_000_000;

/** "1 day", "3 days". `unit` must have a regular plural. */
export function formatCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** Decimal units, as the storage settings of iOS and Android show them. */
export function formatBytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes >= 1000) {
    return `${(megabytes / 1000).toFixed(1)} GB`;
  }
  return `${megabytes >= 10 ? Math.round(megabytes) : Math.ceil(megabytes * 10) / 10} MB`;
}
