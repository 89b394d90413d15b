import type { Action } from '../../core/api/codes';
import { HOST_FOBS } from './fobs';
import type { Shop } from './partners';

/** Days from today, and the time on the shop's clock. */
export type Moment = [days: number, time: `${number}:${number}`];

export interface HandOver {
  type: Exclude<Action, 'return'>;
  /** In the future, the code stays unused, and works from now. */
  at: Moment;
  nickname?: string;
  /** In the future, the key is still out. */
  back?: Moment;
}

export interface KeyStory {
  label: string;
  fobCode?: string;
  home: Shop;
  handOvers: HandOver[];
}

export const HOST_KEYS: KeyStory[] = [
  {
    label: 'Alfama loft',
    fobCode: HOST_FOBS.loft,
    home: 'aurora',
    handOvers: [
      { type: 'deposit', at: [-19, '09:42'] },
      {
        type: 'pickup',
        nickname: 'Family of four',
        at: [-17, '15:20'],
        back: [-12, '10:35'],
      },
      {
        type: 'pickup',
        nickname: 'Cleaner',
        at: [-12, '12:05'],
        back: [-12, '14:48'],
      },
      {
        type: 'pickup',
        nickname: 'Conference guest',
        at: [-4, '18:05'],
        back: [-1, '09:42'],
      },
      {
        type: 'pickup',
        nickname: 'Weekend guest',
        at: [1, '15:00'],
        back: [3, '11:00'],
      },
    ],
  },
  {
    label: 'Studio 3B',
    fobCode: HOST_FOBS.studio,
    home: 'norte',
    handOvers: [
      { type: 'deposit', at: [-15, '17:55'] },
      {
        type: 'pickup',
        nickname: 'Plumber',
        at: [-2, '11:03'],
        back: [-2, '17:26'],
      },
      {
        type: 'pickup',
        nickname: 'Late arrival',
        at: [-1, '19:10'],
        back: [3, '11:00'],
      },
    ],
  },
  {
    label: 'Delivery van',
    fobCode: HOST_FOBS.van,
    home: 'aurora',
    handOvers: [],
  },
];

const flats = (street: string, count: number, home: Shop): KeyStory[] =>
  Array.from({ length: count }, (_, index) => ({
    label: `${street} ${index + 1}`,
    home,
    handOvers: [{ type: 'deposit', at: [-1 - index, `10:${10 + 3 * index}`] }],
  }));

/** These stock the shops' shelves, and leave one of them full. */
export const AGENCY_KEYS: KeyStory[] = [
  ...flats('Chiado flat', 15, 'aurora'),
  ...flats('Anjos flat', 6, 'norte'),
  ...flats('Santos flat', 4, 'quiosque'),
];
