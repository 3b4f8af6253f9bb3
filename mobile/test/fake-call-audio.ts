export const fakeCallAudio = () => 'UNBUILT';
