const FILE = { name: 'files/sound', uri: 'https://files.example/sound' };

/** An interaction's reply, holding one piece of content. */
export const interactionWith = (content) => ({
  body: { status: 'completed', steps: [{ type: 'model_output', content: [content] }] },
});

export const errorReply = (status, code) => ({ status, body: { error: { code, message: 'No' } } });

export const fileInState = (state) => ({ body: { ...FILE, state } });

/** The two replies to an upload. */
export const uploadReplies = (state = 'ACTIVE') => [
  (response, { headers }) =>
    response.writeHead(200, { 'x-goog-upload-url': `http://${headers.host}/upload` }).end(),
  { headers: { 'x-goog-upload-status': 'final' }, body: { file: fileInState(state).body } },
];

/** A transcript whose timed words last a second each. A word is its text, or `[text, speaker]`. */
export function transcriptReply(text, words = text.split(' ')) {
  const annotations = words.map((word, index) => ({
    type: 'word_info',
    text: [word].flat()[0],
    speaker: [word].flat()[1],
    start_offset: `${index}s`,
    end_offset: `${index}.900s`,
  }));
  return interactionWith({ type: 'text', text, annotations });
}
