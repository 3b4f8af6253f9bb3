import type { CallSetup, EndReason, Language } from '@multitool/contract';
import { AppError } from '../errors.ts';
import type { LiveEvent, LiveModel } from '../models/live-model.ts';
import type { ModelCall } from '../models/model-call.ts';
import { instructionsFor } from './instructions.ts';
import type { Meter } from './meter.ts';
import { noiseGate } from './noise-gate.ts';
import type { PhoneLine } from './phone-line.ts';
import type { Transcript } from './transcript.ts';

interface Relay extends ModelCall {
  setup: CallSetup;
  language: Language;
  now: () => Date;
  phone: PhoneLine;
  meter: Meter;
  transcript: Transcript;
  onFailure: (error: unknown) => void;
}

/**
 * Carries sound between the phone and the model. Returns why the call must end, or nothing if
 * only the socket has closed.
 */
export async function relay(model: LiveModel, call: Relay): Promise<EndReason | undefined> {
  const { setup, phone, meter, signal, onFailure } = call;
  if (meter.isSilent()) return 'disconnected';
  if (!meter.isPaid()) await meter.beginMinute();
  phone.send(await meter.reading());

  const earlierTurns = call.transcript.latestTurns();
  const onEvent = noiseGate((event) => passToPhone(event, call));
  const role = instructionsFor(setup, call.language, call.now());
  const session = await model.connect({ ...role, earlierTurns, onEvent, onFailure }, call);
  phone.send({ type: 'ready', turns: earlierTurns });
  if (setup.tool === 'voice' && setup.opening && earlierTurns.length === 0) {
    onEvent({ type: 'heard', text: setup.opening });
    session.read(setup.opening);
  }

  for await (const message of phone.messages) {
    if (signal.aborted) break;
    if (message.type === 'end') return 'hung_up';
    if (meter.isSilent()) return 'silence';
    // Only a sign of life begins a minute, so none begins on a connection that has died unnoticed.
    if (!meter.isPaid()) {
      await meter.beginMinute();
      phone.send(await meter.reading());
    }
    if (message.type === 'sound') session.hear(message.pcm);
    if (message.type === 'pause') session.pause();
  }
  return undefined;
}

function passToPhone(event: LiveEvent, { phone, transcript, onFailure }: Relay): void {
  switch (event.type) {
    case 'heard':
      transcript.addHeard(event.text, event.language);
      break;
    case 'reply':
      transcript.addReply(event.text);
      break;
    case 'sound':
      phone.sendSound(event.pcm);
      break;
    case 'interrupted':
      phone.send(event);
      break;
    case 'turn_end':
      transcript.finishTurn();
      break;
    case 'blocked':
      transcript.withdrawReply();
      onFailure(new AppError('refused', 'The model refused a turn'));
  }
}
