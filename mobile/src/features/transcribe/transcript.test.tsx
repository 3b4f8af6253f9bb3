import { LIMITS } from '@multitool/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { HttpResponse } from 'msw';
import { silentAac } from '../../../../dev/preview/silent-aac.ts';
import { goBack, goTo, tap, type } from '../../../test/app.tsx';
import { refusal } from '../../../test/mock-jobs.ts';
import { aboutToImport, button, imported, transcribe } from '../../../test/transcribing.ts';

async function transcribed() {
  const app = await imported(61);
  await transcribe(app, 'Transcribe · 2 credits');
  return app;
}

describe('importing', () => {
  test('a file is uploaded once, for both its price and its transcript', async () => {
    expect((await transcribed()).backend.uploads).toHaveLength(1);
  });

  const EMPTY_TAG = Buffer.from('ID3\x04\0\0\0\0\0\0');

  test.each([
    ['An M4A', 'Memo.mp3', 'sound.mp4', Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0')],
    ['A WAV', 'Memo.aac', 'sound.wav', Buffer.from('RIFF\0\0\0\0WAVEfmt ')],
    ['Bare AAC', 'Memo', 'sound.m4a', silentAac(5)],
    ['Bare AAC with a tag', 'Memo.mp3', 'sound.m4a', Buffer.concat([EMPTY_TAG, silentAac(5)])],
    ['Opus', 'Memo.OPUS', 'sound.opus', Buffer.from('OggS\0\x02')],
  ])('%s named %s is kept as %s', async (_, name, kept, bytes) => {
    const { audio, files } = (await aboutToImport(5)).device;
    audio.offerFile(name, bytes);

    await tap('Import a file');

    await button('Transcribe · 1 credit');
    expect(files.paths().map((path) => path.split('/').at(-1))).toEqual([kept]);
  });

  describe('a file over 25 MB', () => {
    async function importedTooLarge() {
      const { device } = await aboutToImport(61);
      device.audio.offerFile('Memo.M4A', 'sound', LIMITS.audioBytes + 1);
      await tap('Import a file');
      return device.files;
    }

    test('is refused', async () => {
      await importedTooLarge();

      expect(await screen.findByText(/This file is over 25 MB/)).toBeOnTheScreen();
    });

    test('leaves no copy', async () => {
      const files = await importedTooLarge();

      await waitFor(() => expect([...files.paths(), ...files.outside.keys()]).toEqual([]));
    });
  });

  describe('a format that the server refuses', () => {
    async function importedAmr() {
      const { backend } = await aboutToImport(61);
      backend.override('post', '/v1/uploads', () =>
        refusal(415, 'unsupported_media', { format: 'AMR' }),
      );
      await tap('Import a file');
    }

    test('is named', async () => {
      await importedAmr();

      expect(await screen.findByText("AMR files aren't supported")).toBeOnTheScreen();
    });

    test('has a way back to the picker', async () => {
      await importedAmr();

      await tap('Delete and start again');

      expect(await button('Import a file')).toBeOnTheScreen();
    });
  });

  test('a file that arrives after the user has left does not take them back', async () => {
    const { files } = (await aboutToImport(61)).device;
    const { copyIn } = files;
    const download = Promise.withResolvers();
    files.copyIn = (uri, path) => download.promise.then(() => copyIn(uri, path));
    await tap('Import a file');
    await goBack();

    await act(async () => download.resolve());
    await waitFor(() => expect(files.outside.size).toBe(0));

    expect(await button('Dictate a question')).toBeOnTheScreen();
  });

  test('a broken upload can be tried again', async () => {
    const { backend } = await aboutToImport(61);
    backend.override('post', '/v1/uploads', () => HttpResponse.error(), { once: true });
    await tap('Import a file');

    await tap('Retry');

    expect(await button('Transcribe · 2 credits')).toBeOnTheScreen();
  });
});

describe('a recording longer than the balance', () => {
  test('says so before the tap', async () => {
    await imported(55 * 60, { credits: 20 });

    expect(await screen.findByText('Your credits cover this up to 20:00')).toBeOnTheScreen();
  });

  /** Pays for 20 minutes, and for the rest after a renewal. Gives the second job. */
  async function boughtInTwo() {
    const app = await imported(55 * 60, { credits: 20 });
    await transcribe(app, 'Transcribe up to 20:00 · 20 credits');
    app.backend.subscribe(100);
    await app.kill();
    await app.open('/history');
    await tap(/^Memo/);
    const later = [{ start: 1205, end: 1209, speaker: 1, text: 'Next item.' }];
    return transcribe(app, 'Transcribe the rest · 35 credits', later);
  }

  test('has no minute paid for twice', async () => {
    expect((await boughtInTwo()).input).toMatchObject({ fromMinute: 20, minutes: 35 });
  });

  test('ends as one transcript', async () => {
    await boughtInTwo();

    expect(screen.getAllByText(/Sales are up|Next item/)).toHaveLength(2);
  });

  test('tells the server which voices have a number already', async () => {
    expect((await boughtInTwo()).input.voices).toMatchObject([{ speaker: 1 }, { speaker: 2 }]);
  });
});

test('a recording with no speech says that it was refunded', async () => {
  const app = await imported(61);
  await tap('Transcribe · 2 credits');

  (await app.nextJob()).fail('unreadable');

  expect(await screen.findByText('2 credits refunded')).toBeOnTheScreen();
});

describe('a transcript', () => {
  test('plays from the line that is tapped', async () => {
    const { speaker } = (await transcribed()).device.audio;

    await tap(/Sales are up/);

    await waitFor(() => expect(speaker).toMatchObject({ playing: true, position: 42 }));
  });

  test('marks the line that is being heard', async () => {
    await transcribed();

    await tap(/Sales are up/);

    expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/Sales are up/);
  });

  test('takes a second tap before any sound without blaming the microphone', async () => {
    const wake = (await transcribed()).device.audio.wakeSlowly();
    await tap(/Shall we begin/);

    await tap(/Sales are up/);
    await act(wake);

    expect(screen.queryByText('Finish the recording or call first.')).toBeNull();
  });

  test('can be moved through by a screen reader', async () => {
    await transcribed();
    const position = screen.getByRole('adjustable', { name: 'Position' });

    await fireEvent(position, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(position).toHaveAccessibilityValue({ text: '0:05 of 1:01' });
  });

  test('falls silent when the user leaves it', async () => {
    const { speaker } = (await transcribed()).device.audio;
    await tap('Play');
    await button('Pause');

    await goBack();

    expect(speaker.playing).toBe(false);
  });

  test('says when the phone cannot play its file', async () => {
    const { speaker } = (await transcribed()).device.audio;
    await tap('Play');
    await button('Pause');

    speaker.events.onFailed();

    expect(await screen.findByText("This phone can't play that file.")).toBeOnTheScreen();
  });

  test('is copied with its times and speakers', async () => {
    await transcribed();

    await tap('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(
      '[0:00] Speaker 1: Shall we begin?\n[0:42] Speaker 2: Sales are up.\n',
    );
  });

  test('is exported as subtitles while offline', async () => {
    const app = await transcribed();
    await app.setOnline(false);

    await tap('Export');
    await tap(/Subtitles/);

    const { share } = app.device.dialogs;
    await waitFor(() => expect(share).toHaveBeenCalledWith(expect.stringMatching(/Memo\.srt$/)));
  });

  test('becomes the notes of a document', async () => {
    await transcribed();

    await tap('Make document');

    expect(await screen.findByDisplayValue(/Speaker 2: Sales are up/)).toBeOnTheScreen();
  });

  test('is found in History by its words', async () => {
    await transcribed();
    await goTo('/history');

    await type(/^Search/, 'nothing like it');
    await waitFor(() => expect(screen.queryByText('Memo')).toBeNull());
    await type(/^Search/, 'sales');

    expect(await screen.findByText('Memo')).toBeOnTheScreen();
  });
});
