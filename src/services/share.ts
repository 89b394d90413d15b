export interface ShareService {
  /** Opens the system's share sheet. Dismissing it is not an error. */
  send: (message: string) => Promise<void>;
}
