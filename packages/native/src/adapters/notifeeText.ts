import { Platform } from 'react-native';

/** On Android, Notifee parses a notification's title and body as HTML. */
export function toNotifeeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}
