// Usage: npm run icons
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  drawColorMark,
  drawSilhouette,
  type IconDesign,
  renderPng,
} from './drawMark';
import {PROJECT_ROOT} from './project';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/MedicalYoga/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const LAUNCH_MARK = {sizeDp: 192, drawMark: drawColorMark, ringRatio: 0.76};

// A launcher shows the central 72 dp of an adaptive icon's 108.
const ANDROID_IMAGES: (IconDesign & {
  type: string;
  name: string;
  sizeDp: number;
})[] = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    drawMark: drawColorMark,
    ringRatio: 0.66,
    background: 'circle',
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    drawMark: drawColorMark,
    ringRatio: 0.47,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    drawMark: drawSilhouette,
    ringRatio: 0.42,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    drawMark: drawSilhouette,
    ringRatio: 0.9,
  },
  {type: 'drawable', name: 'launch_mark', ...LAUNCH_MARK},
];

function writeIcon(file: string, design: IconDesign, sizePx: number): void {
  const filePath = path.join(PROJECT_ROOT, file);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, renderPng(design, sizePx));
  console.log(file);
}

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  for (const image of ANDROID_IMAGES) {
    writeIcon(
      `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`,
      image,
      image.sizeDp * scale,
    );
  }
}

for (const scale of [2, 3]) {
  writeIcon(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    LAUNCH_MARK,
    LAUNCH_MARK.sizeDp * scale,
  );
}

writeIcon(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  {drawMark: drawColorMark, ringRatio: 0.7, background: 'square'},
  1024,
);
