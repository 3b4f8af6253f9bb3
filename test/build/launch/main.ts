// Runs the phone bundle at the given path, in Node and over a native side that does nothing. Once it
// shows Home, prints the files that have run, one to a line. Any error in the app ends it in failure.
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import english from '../../../mobile/src/i18n/locales/en.ts';
import { expo } from './expo-global.ts';
import { reactNativeGlobals } from './react-native-globals.ts';

const [path] = process.argv.slice(2);
const lines = readFileSync(path, 'utf8').split('\n');
const { sections } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));

// Each file is a function of its own, which begins where its section of the source map does.
for (const { offset, map } of sections) {
  const note = `filesRun.push(${JSON.stringify(map.sources[0])});`;
  lines[offset.line] = lines[offset.line].replace(/^__d\(.*?\{/, (opening) => opening + note);
}

// Both exit, because the app's timers would keep the process alive.
function onText(text) {
  if (text !== english.home.title) return;
  setTimeout(() => process.stdout.write(phone.filesRun.join('\n'), () => process.exit()));
}
function onError(error) {
  console.error(error.stack);
  process.exit(1);
}

const phone = createContext({ ...reactNativeGlobals({ onText, onError }), expo, filesRun: [] });
runInContext(lines.join('\n'), phone, path);
phone.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
