export const fakeWeb = () => 'UNBUILT';
