import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the status %s as %s', (status, expectedState) => {
  const onChange = jest.fn();
  lifecycle.subscribe(onChange);
  const [, nativeListener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  nativeListener(status);
  expect(onChange).toHaveBeenCalledWith(expectedState);
});
