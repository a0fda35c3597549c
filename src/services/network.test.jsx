import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from './network';

beforeEach(() => jest.clearAllMocks());

it('turns off reachability polling once, on creation', () => {
  createNetworkService();

  expect(NetInfo.configure.mock.calls.map(([options]) => options.reachabilityShouldRun())).toEqual([
    false,
  ]);
});

// With polling off, iOS always reports isInternetReachable as false.
describe.each([
  { state: { isConnected: true, isInternetReachable: false }, expected: true },
  { state: { isConnected: null, isInternetReachable: false }, expected: true },
  { state: { isConnected: false, isInternetReachable: false }, expected: false },
])('when isConnected is $state.isConnected', ({ state, expected }) => {
  it(`isOnline resolves to ${expected}`, async () => {
    NetInfo.fetch.mockResolvedValueOnce(state);

    expect(await createNetworkService().isOnline()).toBe(expected);
  });

  it(`a subscriber receives ${expected}`, () => {
    const listener = jest.fn();
    createNetworkService().subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

it('returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetworkService().subscribe(jest.fn())).toBe(unsubscribe);
});
