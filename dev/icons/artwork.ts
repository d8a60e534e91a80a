/** Redraws icon.svg, a square of one colour under one white path, in each platform's format. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const source = readFileSync(path.join(__dirname, 'icon.svg'), 'utf8');

const attribute = (element: string, name: string) => {
  const value = source.match(`<${element}[^>]*\\s${name}="([^"]+)"`)?.[1];
  if (!value) {
    throw new Error(`icon.svg needs a <${element}> with "${name}"`);
  }
  return value.replace(/\s+/g, ' ');
};

/** The side of icon.svg's square, which is the part of an adaptive icon that launchers show. */
const SIDE = 72;

interface Shape {
  fill: string;
  outline: string;
}

export const brand = attribute('rect', 'fill');
export const glyph = { fill: '#FFFFFF', outline: attribute('path', 'd') };
export const square = { fill: brand, outline: 'M0 0 h72 v72 h-72 z' };
export const rounded = {
  fill: brand,
  outline:
    'M20 0 h32 a20 20 0 0 1 20 20 v32 a20 20 0 0 1 -20 20 h-32 a20 20 0 0 1 -20 -20 v-32 a20 20 0 0 1 20 -20 z',
};

/** `margin` is the empty space on each side, in icon.svg's units. */
export const bitmap = (shapes: Shape[], pixels: number, margin = 0) => {
  const canvas = SIDE + 2 * margin;
  const paths = shapes.map(
    ({ fill, outline }) =>
      `<path fill="${fill}" fill-rule="evenodd" d="${outline}"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${-margin} ${-margin} ${canvas} ${canvas}">${paths.join('')}</svg>`,
    ),
  ).png({ compressionLevel: 9 });
};

export const vectorDrawable = (shapes: Shape[], dp: number, margin: number) => {
  const canvas = SIDE + 2 * margin;
  const paths = shapes.map(
    ({ fill, outline }) => `
        <path
            android:fillColor="${fill}"
            android:fillType="evenOdd"
            android:pathData="${outline}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">
    <group android:translateX="${margin}" android:translateY="${margin}">${paths.join('')}
    </group>
</vector>`;
};
