// Runs core on the Hermes command-line shell, the JavaScript engine of the phone app.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const EXECUTABLE_BY_PLATFORM = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const PLATFORM = `${process.platform}-${process.arch}`;

/** Why Hermes cannot run on this machine, or false when it can. */
export const HERMES_SKIP_REASON =
  !(PLATFORM in EXECUTABLE_BY_PLATFORM) && `hermes-engine-cli has no build for ${PLATFORM}`;

function compileProgram() {
  const { outputFiles } = buildSync({
    entryPoints: [join(import.meta.dirname, 'program.js')],
    bundle: true,
    format: 'iife',
    target: 'es2019',
    write: false,
  });
  const options = { filename: 'program.js', configFile: false, babelrc: false, compact: false };
  return transformSync(outputFiles[0].text, {
    ...options,
    presets: [['babel-preset-expo', { enableBabelRuntime: false, reanimated: false, worklets: false }]],
  }).code;
}

/**
 * Answers `paths` from `files` (the bytes of `{ timetable, streets, places }`) at `nowMs`, without realtime data.
 * Returns `{ loadMs, answers }`, with `{ durationMs, response }` for each path.
 */
export function answerOnHermes({ files, nowMs, paths }) {
  const executable = createRequire(import.meta.url).resolve(`hermes-engine-cli/${EXECUTABLE_BY_PLATFORM[PLATFORM]}`);
  const fileTexts = Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('latin1')]);
  const input = JSON.stringify({ files: Object.fromEntries(fileTexts), nowMs, paths });

  const directory = mkdtempSync(join(tmpdir(), 'waslet-hermes-'));
  try {
    const programPath = join(directory, 'program.js');
    writeFileSync(programPath, `var INPUT = ${input};\n${compileProgram()}`);
    const output = execFileSync(executable, ['-O', '-w', programPath], { encoding: 'utf8', maxBuffer: Infinity });
    const [{ loadMs }, ...answers] = output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line));
    return { loadMs, answers };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
