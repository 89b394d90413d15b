import { savedSlice } from '../../../src/store/saved/slice';

const fetched = (label) => ({
  type: 'api/executeQuery/fulfilled',
  payload: {
    id: 'key',
    label,
    homePartner: { name: 'Café Aurora' },
    codes: [],
  },
  meta: {
    arg: { endpointName: 'getKey' },
    requestId: 'any',
    requestStatus: 'fulfilled',
  },
});

test('fetching a key changes the saved list only if the key has changed', () => {
  const saved = savedSlice.reducer(undefined, fetched('Beach flat'));

  expect(savedSlice.reducer(saved, fetched('Beach flat')).keys).toBe(
    saved.keys,
  );
  expect(savedSlice.reducer(saved, fetched('Van')).keys).toEqual([
    { id: 'key', label: 'Van', homePartner: { name: 'Café Aurora' } },
  ]);
});
