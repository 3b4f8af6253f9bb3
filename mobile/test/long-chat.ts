import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { insertJob, saveResult } from '../src/jobs/job-rows.ts';
import { chatHandler } from '../src/jobs/tools/chat.ts';
import { subscriber } from './app.tsx';
import { ask } from './chatting.ts';

/** Stores a question and its answer as the tracker would, and returns the turn's id. */
export async function addTurn(sql, { itemId, parentId = null, question, answer }) {
  const input = { parentId, text: question, attachmentPath: null };
  const job = { id: randomUUID(), itemId, tool: 'chat', screen: null, input };
  const charge = { costCredits: 1, refundedCredits: 0 };
  await insertJob(sql, job);
  await chatHandler.started(sql, job);
  await saveResult(sql, job.id, {
    status: 'succeeded',
    output: answer,
    cutOff: false,
    failure: null,
    ...charge,
  });
  await chatHandler.save(sql, job, answer);
  return job.id;
}

/** Opens a chat of that many messages, and gives the job of an answer that has begun to stream. */
export async function streamingInChatOf(messages) {
  const app = await subscriber();
  await app.query(async (sql) => {
    let parentId = null;
    for (let turn = 1; turn < messages / 2; turn++) {
      parentId = await addTurn(sql, {
        itemId: 'long',
        parentId,
        question: `Question ${turn}`,
        answer: `Answer ${turn}`,
      });
    }
  });
  await app.open('/chat?id=long');
  const job = await ask(app);
  job.write('Begun');
  await screen.findByText('Begun');
  await screen.findAllByLabelText('Balance: 499 credits', { includeHiddenElements: true });
  return job;
}

/** Every component that draws anything reads the theme once a render. */
export const rendersSoFar = () => useColorScheme.mock.calls.length;
