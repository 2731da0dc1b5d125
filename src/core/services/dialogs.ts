import { Alert } from 'react-native';

export type Confirmation = { title: string; message: string; confirmLabel: string };

export type DialogService = {
  /** Asks before a destructive action. Resolves to true if the user confirms. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
};

export const nativeDialogs: DialogService = {
  confirmAction: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
