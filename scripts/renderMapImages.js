// Renders the map's marker images from assets/map/*.svg. Run it after editing an SVG, and commit both files.
import { Resvg } from '@resvg/resvg-js';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MARK_IMAGE_PIXEL_RATIO } from '../src/config/mapStyle/markSizes.js';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../assets/map');

const svgFileNames = (await readdir(IMAGE_DIRECTORY)).filter((fileName) => fileName.endsWith('.svg'));
for (const fileName of svgFileNames) {
  const svgPath = path.join(IMAGE_DIRECTORY, fileName);
  const pngPath = svgPath.replace(/\.svg$/, '.png');
  const renderer = new Resvg(await readFile(svgPath), {
    fitTo: { mode: 'zoom', value: MARK_IMAGE_PIXEL_RATIO },
    font: { loadSystemFonts: false },
  });
  await writeFile(pngPath, renderer.render().asPng());
  console.log(`Wrote ${path.relative(process.cwd(), pngPath)}`);
}
