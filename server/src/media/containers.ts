import { ALL_FORMATS, HLS, Input, Logging, LogLevel, type Source } from 'mediabunny';

// An HLS playlist names other files, which the reader would go on to open.
const CONTAINERS = ALL_FORMATS.filter((container) => container !== HLS);

export function openContainer(source: Source): Input {
  // Its warnings would land between the lines of our log.
  Logging.level = LogLevel.Silent;
  return new Input({ source, formats: CONTAINERS });
}
