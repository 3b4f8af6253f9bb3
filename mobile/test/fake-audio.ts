export const fakeAudio = () => 'UNBUILT';
