import type { Unsubscribe } from './unsubscribe';

/**
 * - `playback`: the reader alone, audible with the iOS silent switch on.
 * - `rehearsal`: the reader and the microphone, with Bluetooth earphones allowed.
 * - `recording`: the reader on the loudspeaker, so that the take contains its voice.
 */
export type AudioMode = 'playback' | 'rehearsal' | 'recording';

export interface AudioSession {
  setMode: (audioMode: AudioMode) => void;
  /** True during a call on Android, which then records silence with no error. iOS reports a camera error instead. */
  isMicrophoneSilenced: () => boolean;
  /** Calls `onInterrupted` when a call, an alarm or another app takes the audio. */
  subscribeToInterruptions: (onInterrupted: () => void) => Unsubscribe;
}
