import { geminiImage } from '../../server/src/models/gemini/image.ts';
import { geminiMusic } from '../../server/src/models/gemini/music.ts';
import { geminiVideo } from '../../server/src/models/gemini/video.ts';
import { loopbackProvider } from './loopback-provider.ts';
import { jpeg } from './sample-files.ts';

const POLL_EVERY_MS = 5;

/** A subscriber whose pictures, videos and music come from the real adapters, given these replies. */
export async function withGemini(server, ...replies) {
  const { requests, geminiSettings } = await loopbackProvider(...replies);
  const models = {
    image: geminiImage(geminiSettings),
    video: geminiVideo(geminiSettings, POLL_EVERY_MS),
    music: geminiMusic(geminiSettings),
  };
  server.useModels(models);
  const user = await server.subscriber();

  async function start(tool, { photo, ...changes } = {}) {
    const { id: uploadId } = await user.upload(photo ?? (await jpeg()));
    const input = { prompt: 'A kite', aspectRatio: '1:1', seconds: 30, uploadId, ...changes };
    return user.streamJob(tool, input);
  }

  /** Runs a job, and adds its file and what it cost in the end. */
  async function run(tool, changes) {
    const job = await (await start(tool, changes)).ended();
    const file = job.output && (await user.request('GET', job.output)).body;
    return { ...job, file, charged: 500 - (await user.credits()) };
  }

  const calls = () => requests.map(({ method, url }) => `${method} ${url.replace(/\?.*/, '')}`);
  return { user, models, requests, calls, start, run };
}
