// `npm run images` renders a PNG beside each SVG in assets/. Run it after editing an SVG, and commit both files.
import { Resvg } from '@resvg/resvg-js';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MARK_IMAGE_PIXEL_RATIO } from '../src/config/mapStyle/markSizes.js';

async function renderDirectory(directoryName, pixelRatio) {
  const directory = path.join(import.meta.dirname, '../assets', directoryName);
  const svgFileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith('.svg'));
  for (const fileName of svgFileNames) {
    const svgPath = path.join(directory, fileName);
    const pngPath = svgPath.replace(/\.svg$/, '.png');
    const renderer = new Resvg(await readFile(svgPath), {
      fitTo: { mode: 'zoom', value: pixelRatio },
      font: { loadSystemFonts: false },
    });
    await writeFile(pngPath, renderer.render().asPng());
    console.log(`Wrote ${path.relative(process.cwd(), pngPath)}`);
  }
}

await renderDirectory('map', MARK_IMAGE_PIXEL_RATIO);
await renderDirectory('identity', 1);
