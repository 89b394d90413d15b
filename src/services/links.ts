export interface LinksService {
  /** A `keygreet://` link was opened, also the one that launched the app. */
  onOpen: (handler: (url: string) => void) => () => void;
  /** Opens Keygreet's page in the phone's settings. */
  openSettings: () => Promise<void>;
}
