// A timetable can exceed the 2 MB that AsyncStorage reads in one value on Android, so it is stored as a file.
import { File, Paths } from 'expo-file-system';

const openTimetableFile = () => new File(Paths.document, 'timetable.bin');

/** Resolves to the stored bytes, or to undefined when there are none. */
export async function readTimetableBytes() {
  const file = openTimetableFile();
  return file.exists ? file.bytes() : undefined;
}

/** Writes through a temporary file, so that an interrupted write leaves the stored timetable intact. */
export async function writeTimetableBytes(bytes) {
  const temporaryFile = new File(Paths.document, 'timetable.tmp');
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(bytes);
  await temporaryFile.move(openTimetableFile(), { overwrite: true });
}
