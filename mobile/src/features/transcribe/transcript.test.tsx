import { LIMITS } from '@multitool/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { HttpResponse } from 'msw';
import { goBack, goTo, tap, type } from '../../../test/app.tsx';
import { refusal } from '../../../test/mock-jobs.ts';
import { aboutToImport, imported, transcribe } from '../../../test/transcribing.ts';

const button = (name) => screen.findByRole('button', { name });

async function transcribed() {
  const app = await imported(61);
  await transcribe(app, 'Transcribe · 2 credits');
  return app;
}

describe('importing', () => {
  test('a file is uploaded once, for both its price and its transcript', async () => {
    expect((await transcribed()).backend.uploads).toHaveLength(1);
  });

  test('a file over 25 MB is refused, and no copy of it stays', async () => {
    const { device } = await aboutToImport(61);
    device.audio.offerFile('Memo.M4A', 'sound', LIMITS.audioBytes + 1);

    await tap('Import a file');

    expect(await screen.findByText(/This file is over 25 MB/)).toBeOnTheScreen();
    expect([...device.files.paths(), ...device.files.outside.keys()]).toEqual([]);
  });

  test('a format that the server refuses is named', async () => {
    const { backend } = await aboutToImport(61);
    backend.override('post', '/v1/uploads', () =>
      refusal(415, 'unsupported_media', { format: 'AMR' }),
    );

    await tap('Import a file');

    expect(await screen.findByText("AMR files aren't supported")).toBeOnTheScreen();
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

  test('has its rest transcribed later, with no minute paid for twice', async () => {
    const app = await imported(55 * 60, { credits: 20 });
    await transcribe(app, 'Transcribe up to 20:00 · 20 credits');
    app.backend.subscribe(100);
    await app.kill();
    await app.open('/history');
    await tap(/^Memo/);

    const later = [{ start: 1205, end: 1209, speaker: 1, text: 'Next item.' }];
    const job = await transcribe(app, 'Transcribe the rest · 35 credits', later);

    expect(job.input).toMatchObject({ fromMinute: 20, minutes: 35 });
    expect(screen.getByText('Sales are up.')).toBeOnTheScreen();
  });
});

test('a recording with no speech says that it was refunded', async () => {
  const app = await imported(61);
  await tap('Transcribe · 2 credits');

  (await app.nextJob()).fail('unreadable');

  expect(await screen.findByText('2 credits refunded')).toBeOnTheScreen();
});

describe('a transcript', () => {
  test('plays from the line that is tapped, and marks it', async () => {
    const { speaker } = (await transcribed()).device.audio;

    await tap(/Sales are up/);

    expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/Sales are up/);
    expect(speaker).toMatchObject({ playing: true, position: 42 });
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
