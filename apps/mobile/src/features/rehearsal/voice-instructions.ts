import { Platform } from 'react-native';

/** Neither platform lets an app install a voice. */
export const VOICE_SETTINGS_PATH = Platform.select({
  android: 'Settings › Accessibility › Text-to-speech output',
  default: 'Settings › Accessibility › Read & Speak (or Spoken Content) › Voices',
});
