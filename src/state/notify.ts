import Toast from "react-native-toast-message";

export type NoticeAction = { label: string; onPress: () => void };

export function notify(text: string, action?: NoticeAction): void {
  Toast.show({ type: "notice", text1: text, props: { action }, visibilityTime: action ? 8000 : 5000 });
}
