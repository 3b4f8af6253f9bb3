import { randomUUID } from 'node:crypto';
import { PhoneMessage } from '@multitool/contract';
import { HttpResponse } from 'msw';
import { fakeSockets } from './fake-sockets.ts';

/** A call whose model and clock the test speaks for. */
function mockCall({ id, setup }, backend) {
  let socket;
  let ending = null;
  const send = (message) => socket.receive(message);
  const sendMeter = () =>
    send({ type: 'meter', costCredits: call.costCredits, balance: backend.balance });

  const call = {
    id,
    setup,
    turns: [],
    costCredits: 0,
    /** How many frames of sound the phone has sent, and the types of its other messages. */
    frames: 0,
    messages: [],
    received: false,
    get connected() {
      return socket.readyState === WebSocket.OPEN;
    },

    join(client) {
      socket = client;
      const heartbeat = setInterval(() => {
        if (client.readyState === WebSocket.OPEN) client.receive({ type: 'heartbeat' });
        else clearInterval(heartbeat);
      }, 1000);
      if (call.costCredits === 0) call.beginMinute();
      else sendMeter();
      send({ type: 'ready', turns: call.turns });
    },
    beginMinute() {
      if (backend.balance.allowanceRemaining === 0) return call.end('not_enough_credits');
      backend.balance.allowanceRemaining -= 1;
      call.costCredits += 1;
      sendMeter();
    },
    /** Opens a turn, and returns the means to go on with it. */
    hear(heard, language) {
      const turn = call.unsentTurn(heard, '', language);
      send({ type: 'turn', turn, finished: false });
      return {
        reply(text, samples = [1000]) {
          turn.reply += text;
          send({ type: 'turn', turn, finished: false });
          socket.receive(Int16Array.from(samples).buffer);
        },
        finish: () => send({ type: 'turn', turn, finished: true }),
        refuse() {
          turn.reply = '';
          send({ type: 'turn', turn, finished: true });
          call.end('refused', 1);
        },
      };
    },
    /** A turn that only the server knows of. */
    unsentTurn(heard, reply, language) {
      call.turns.push({ id: randomUUID(), heard, reply, language });
      return call.turns.at(-1);
    },
    end(reason, refundedCredits = 0) {
      ending = { reason, refundedCredits };
      send({ type: 'ended', ...ending, turns: call.turns, costCredits: call.costCredits });
    },
    drop: () => socket.close(),

    endedJob() {
      const { reason, refundedCredits } = ending ?? { reason: 'hung_up', refundedCredits: 0 };
      const at = new Date().toISOString();
      return HttpResponse.json({
        id,
        tool: setup.tool,
        status: 'succeeded',
        stage: null,
        costCredits: call.costCredits,
        refundedCredits,
        output: { turns: call.turns, reason },
        cutOff: false,
        errorCode: null,
        createdAt: at,
        finishedAt: at,
      });
    },
  };

  backend.override('post', `/v1/jobs/${id}/:action`, ({ params }) => {
    if (!backend.reachable) return undefined;
    call.received ||= params.action === 'received';
    return call.endedJob();
  });
  return call;
}

/** Has the backend answer calls. Returns the list that they are added to. */
export function mockCalls(backend) {
  const calls = [];
  fakeSockets((socket) => {
    let call;
    socket.send = (data) => {
      if (typeof data !== 'string') return call.frames++;
      const message = PhoneMessage.parse(JSON.parse(data));
      if (message.type !== 'start') return call.messages.push(message.type);
      call = calls.find(({ id }) => id === message.id);
      if (!call) calls.push((call = mockCall(message, backend)));
      call.join(socket);
    };
    queueMicrotask(() => socket.onopen());
  });
  return calls;
}
