/**
 * - `askable`: not granted, and the system will still show its prompt.
 * - `blocked`: refused for good; only the phone's settings can change that.
 */
export type Permission = 'granted' | 'askable' | 'blocked';
