import { useEffect, useImperativeHandle } from 'react';

jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').View }));

jest.mock('expo-video', () => {
  const { useState } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function createPlayer({ uri }) {
    const player = new globalThis.expo.EventEmitter();
    const set = (isPlaying) => {
      player.playing = isPlaying;
      player.emit('playingChange', { isPlaying });
    };
    return Object.assign(player, { uri, play: () => set(true), pause: () => set(false) });
  }
  return { VideoView: View, useVideoPlayer: (source) => useState(() => createPlayer(source))[0] };
});

/** In tests, a picture's file is JSON that says what it shows. */
export const photoFile = (fields) =>
  JSON.stringify({ shows: 'a mug', width: 4032, height: 3024, location: 'Lisbon', ...fields });

export function fakePhotos(files) {
  const photos = {
    /** The file that the pickers and the camera give next. Null backs out of a picker. */
    next: photoFile(),
    /** A promise that holds up each redrawing, as a large photo would. */
    redrawing: null,

    async pick(source, path) {
      if (photos.next !== null) await files.write(path, photos.next);
      return photos.next !== null;
    },
    async redraw({ from, to, longestSide, crop }) {
      await photos.redrawing;
      const original = JSON.parse(await files.read(from));
      const { width, height } = crop ?? original;
      const scale = Math.min(1, longestSide / Math.max(width, height));
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      await files.write(to, JSON.stringify({ shows: original.shows, ...size, crop }));
      return size;
    },
    saveToGallery: jest.fn(async () => true),
    saveToFolder: jest.fn(async () => true),

    /** Null while the camera is off. */
    camera: null,
    Camera({ ref, torch, onReady }) {
      useEffect(onReady, [onReady]);
      useEffect(() => runCamera({ torch }), [torch]);
      useImperativeHandle(ref, () => ({ capture }));
      return null;
    },
  };

  function runCamera(settings) {
    photos.camera = settings;
    return () => void (photos.camera = null);
  }

  async function capture() {
    files.outside.set('file:///cache/capture.jpg', photos.next);
    return 'file:///cache/capture.jpg';
  }

  return photos;
}
