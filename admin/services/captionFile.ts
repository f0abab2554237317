import {parseCaptionText} from '../../src/domain/admin/captionText';
import type {ParseResult} from '../../src/domain/admin/parseResult';
import {formatBytes} from '../../src/domain/quantity';
import type {Caption} from '../../src/domain/session';

const MAX_CAPTION_FILE_BYTES = 2_000_000;

/** Unlike `File.text`, FileReader honours a UTF-16 byte order mark. */
function readText(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}

export async function readCaptionFile(
  file: File,
): Promise<ParseResult<Caption[]>> {
  if (file.size > MAX_CAPTION_FILE_BYTES) {
    return {
      error: `Choose a WebVTT or SRT file under ${formatBytes(MAX_CAPTION_FILE_BYTES)}.`,
    };
  }
  return readText(file).then(parseCaptionText, () => ({
    error: `“${file.name}” couldn't be opened. Choose it again.`,
  }));
}
