export interface AssistantServices {
  /** Puts `text` on the clipboard. */
  copyText: (text: string) => Promise<void>;
}
