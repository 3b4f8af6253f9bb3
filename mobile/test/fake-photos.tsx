export const fakePhotos = () => 'UNBUILT';
