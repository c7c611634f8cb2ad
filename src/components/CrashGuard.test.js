import { fireEvent, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashGuard } from './CrashGuard';

test('a crash while rendering is logged, and offers a retry that brings the screen back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('Broken');
    return <Text>Working</Text>;
  }
  const view = render(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );
  expect(device.log).toEqual([expect.stringMatching(/Error: Broken[^]*at Screen/)]);
  isBroken = false;
  fireEvent.press(view.getByRole('button', { name: 'Try again' }));
  expect(view.getByText('Working')).toBeTruthy();
});
