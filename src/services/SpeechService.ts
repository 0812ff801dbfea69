export interface SpeechService {
  speak(text: string): void;
}
