/** Text received from the system share menu. */
export interface IncomingShare {
  text: string;
  /** The title that the sending app attached, if any. */
  title: string | null;
  /** True when this share started the app's process. */
  isLaunchShare: boolean;
}
