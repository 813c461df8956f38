import { screen } from '@testing-library/react-native';
import { openHome, tapControls } from '../calculator/calculatorDriver';

function listPropValues(propName: string) {
  return screen.container
    .queryAll(({ props }) => propName in props)
    .map(({ props }) => props[propName]);
}

describe.each([
  { isReduced: true, stackAnimation: 'none', dialogAnimation: 'none' },
  { isReduced: false, stackAnimation: 'default', dialogAnimation: 'fade' },
])('when reduced motion is $isReduced', ({ isReduced, stackAnimation, dialogAnimation }) => {
  beforeEach(async () => {
    // Reanimated reads the system setting only on import, so the hook itself is replaced.
    jest
      .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
      .mockReturnValue(isReduced);
    await openHome();
    await tapControls('Settings');
  });

  test(`the screen animation is ${stackAnimation}`, () => {
    expect(listPropValues('stackAnimation')).toEqual([stackAnimation, stackAnimation]);
  });

  test(`the dialog animation is ${dialogAnimation}`, async () => {
    await tapControls('Restore defaults');

    expect(listPropValues('animationType')).toEqual([dialogAnimation]);
  });
});
