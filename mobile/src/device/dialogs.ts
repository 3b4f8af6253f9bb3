import { shareAsync } from 'expo-sharing';
import { Alert } from 'react-native';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before something that cannot be undone. */
  confirm: (question: Question) => Promise<boolean>;
  /** Opens the share sheet for a file, whose type the system takes from its extension. */
  share: (fileUri: string) => Promise<void>;
}

export const phoneDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  share: (fileUri) => shareAsync(fileUri),
};
