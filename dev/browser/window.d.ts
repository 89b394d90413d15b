import type { StandInPhone } from '../standIns/phone';

declare global {
  interface Window {
    /** Set by phone.html, for the page around it and for browser tests. */
    standInPhone: StandInPhone;
  }
}
