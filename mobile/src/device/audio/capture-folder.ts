import { Platform } from 'react-native';

/** Where expo-audio writes, inside the documents folder. */
export const CAPTURE_FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
