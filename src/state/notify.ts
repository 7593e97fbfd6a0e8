import Toast from "react-native-toast-message";

export function notify(text: string): void {
  Toast.show({ type: "notice", text1: text, position: "bottom", visibilityTime: 5000 });
}
