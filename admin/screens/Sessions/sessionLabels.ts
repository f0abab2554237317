import type {SessionSummary} from '../../../src/domain/admin/sessionRecord';
import {MEDIA_TYPE_LABELS} from '../../../src/constants/labels';
import {formatMinutes} from '../../../src/domain/duration';
import type {Chapter} from '../../../src/domain/session';

export const CHAPTER_KIND_LABELS: Record<
  NonNullable<Chapter['kind']>,
  string
> = {
  rest: 'Closing rest',
  return: 'Return',
};

export function describeFormat({
  mediaType,
  durationSec,
}: SessionSummary): string {
  return `${MEDIA_TYPE_LABELS[mediaType]} · ${formatMinutes(durationSec)}`;
}
