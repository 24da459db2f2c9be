/** A table that cannot be read. The message names the file and, where known, the line and the column. */
export class CsvError extends Error {
  constructor({ fileName, line, column }, problem) {
    const location = [fileName, line && `line ${line}`, column && `column ${column}`].filter(Boolean).join(', ');
    super(`${location}: ${problem}`);
    this.name = 'CsvError';
  }
}
