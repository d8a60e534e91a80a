/** `npm run icons`: writes both platforms' launcher icons and launch screen pictures. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import {
  bitmap,
  brand,
  glyph,
  rounded,
  square,
  vectorDrawable,
} from './artwork';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Bugun/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
/** In points, on both launch screens. */
const LAUNCH_MARK = 96;

const badge = [rounded, glyph];

const save = async (file: string, content: string | Sharp) => {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, content);
  console.log(file);
};

const saveResource = (file: string, xml: string) =>
  save(
    `${ANDROID}/${file}`,
    `<!-- Written by \`npm run icons\`. -->\n${xml}\n`,
  );

const saveContents = (set: string, images: object[]) =>
  save(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

const drawAndroid = async () => {
  await saveResource(
    'values/colors.xml',
    `<resources>\n    <color name="brand">${brand}</color>\n</resources>`,
  );
  // Also the monochrome layer, which the launcher tints.
  await saveResource(
    'drawable/ic_launcher_foreground.xml',
    vectorDrawable([glyph], 108, 18),
  );
  // The system draws this at 288 dp, so the mark fills its middle third.
  await saveResource(
    'drawable/launch_mark.xml',
    vectorDrawable(badge, 3 * LAUNCH_MARK, 72),
  );
  // Android 7 has no adaptive icons.
  for (const [density, scale] of Object.entries(DENSITIES)) {
    await save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      bitmap(badge, 48 * scale, 4),
    );
  }
};

const drawIos = async () => {
  // The App Store refuses an icon with an alpha channel.
  await save(
    `${IOS}/AppIcon.appiconset/icon.png`,
    bitmap([square, glyph], 1024).removeAlpha(),
  );
  await saveContents('AppIcon.appiconset', [
    {
      filename: 'icon.png',
      idiom: 'universal',
      platform: 'ios',
      size: '1024x1024',
    },
  ]);
  for (const scale of IOS_SCALES) {
    await save(
      `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
      bitmap(badge, LAUNCH_MARK * scale),
    );
  }
  await saveContents(
    'LaunchMark.imageset',
    IOS_SCALES.map(scale => ({
      filename: `mark@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  );
};

void drawAndroid().then(drawIos);
