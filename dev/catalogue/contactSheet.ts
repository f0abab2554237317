import {createCanvas} from '@napi-rs/canvas';
import path from 'node:path';
import {drawScene} from './drawing/scenes';
import {writeFileAtomically} from './files';
import {CACHE_DIRECTORY} from './paths';
import {listCues, splitSentences} from './script';
import type {VideoScript} from './script';

const CELL_WIDTH = 480;
const CELL_HEIGHT = 270;
const COLUMN_COUNT = 4;
const LABEL_MARGIN = 8;

/** Draws each pose of `script` with the sentence that first cues it, and returns the image's path. */
export async function writeContactSheet(script: VideoScript): Promise<string> {
  const labels = new Map([[script.initialPose, script.title]]);
  for (const {movement, text} of listCues(script)) {
    if (movement && !labels.has(movement.to)) {
      labels.set(movement.to, splitSentences(text)[0] ?? '');
    }
  }

  const sheet = createCanvas(
    COLUMN_COUNT * CELL_WIDTH,
    Math.ceil(labels.size / COLUMN_COUNT) * CELL_HEIGHT,
  );
  for (const [index, [pose, label]] of [...labels].entries()) {
    const cell = createCanvas(CELL_WIDTH, CELL_HEIGHT);
    const context = cell.getContext('2d');
    drawScene(context, pose);
    context.font = '15px sans-serif';
    context.fillStyle = 'white';
    context.fillText(
      label,
      LABEL_MARGIN,
      CELL_HEIGHT - LABEL_MARGIN,
      CELL_WIDTH - 2 * LABEL_MARGIN,
    );
    sheet
      .getContext('2d')
      .drawImage(
        cell,
        (index % COLUMN_COUNT) * CELL_WIDTH,
        Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT,
      );
  }
  const outputPath = path.join(CACHE_DIRECTORY, 'sheets', `${script.slug}.png`);
  await writeFileAtomically(outputPath, await sheet.encode('png'));
  return outputPath;
}
