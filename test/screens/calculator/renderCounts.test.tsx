import {
  addAreasUpTo,
  enterValues,
  expectMainResult,
  HAUL,
  LANE,
  openCalculator,
  tapControls,
  tapField,
  TRENCH,
  typeKeys,
} from './calculatorDriver';

const mockOnRender = jest.fn();

/** Returns the module at `path`, with a Profiler around the component `exportName`. */
function mockProfiledModule(path: string, exportName: string, getId: (props) => string) {
  const { Profiler } = jest.requireActual('react');
  const actualModule = jest.requireActual(path);
  const Component = actualModule[exportName];
  function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={mockOnRender}>
        <Component {...props} />
      </Profiler>
    );
  }
  return { ...actualModule, [exportName]: ProfiledComponent };
}

// A Profiler also reports its descendants, so each of these is a leaf. Every screen and card has a
// Touchable, which re-renders with it.
jest.mock('@/components/shared/NumberInput', () =>
  mockProfiledModule(
    '@/components/shared/NumberInput',
    'NumberInput',
    ({ field }) => `field ${field.key}`,
  ),
);
jest.mock('@/components/shared/NumberFeedback', () =>
  mockProfiledModule(
    '@/components/shared/NumberFeedback',
    'NumberFeedback',
    ({ field }) => `feedback ${field.key}`,
  ),
);
jest.mock('@/components/shared/Touchable', () =>
  mockProfiledModule(
    '@/components/shared/Touchable',
    'Touchable',
    (props) => `control ${props['aria-label']}`,
  ),
);
jest.mock('@/components/report/MainFigure', () =>
  mockProfiledModule('@/components/report/MainFigure', 'MainFigure', () => 'main result'),
);

/** Types `key` in a field, and returns the sorted Profiler ids, one for each render. */
async function profileKeystroke(label: string, key: string) {
  await tapField(label);
  mockOnRender.mockClear();
  await typeKeys(key);
  return mockOnRender.mock.calls.map(([id]) => id).sort();
}

function listExpectedRenders(...fieldKeys: string[]) {
  return [...fieldKeys.flatMap((key) => [`field ${key}`, `feedback ${key}`]), 'main result'].sort();
}

describe('one keystroke', () => {
  test.each([
    ['Asphalt', LANE, 'Width', 'width'],
    ['Base Course', { Length: '100', Width: '10', 'Compacted depth': '6' }, 'Length', 'length'],
    ['Truck & Fleet', HAUL, 'Production rate', 'productionRate'],
    ['Trench', TRENCH, 'Length', 'length'],
    ['Grade', { Rise: '1', Run: '4' }, 'Run', 'run'],
  ])('in %s renders the edited field and the result once', async (title, inputs, label, key) => {
    await openCalculator(title);
    await enterValues(inputs);

    expect(await profileKeystroke(label, '0')).toEqual(listExpectedRenders(key));
  });

  test('in Depth also renders the Bench height that it fills', async () => {
    await openCalculator('Trench');
    await tapControls('Benched');
    await enterValues({ ...TRENCH, Depth: '1', 'Bench count': '3', 'Bench width': '4' });

    expect(await profileKeystroke('Depth', '2')).toEqual(
      listExpectedRenders('depth', 'benchHeight'),
    );
  });

  test('in Percent also renders the Ratio that it fills', async () => {
    await openCalculator('Grade');
    await tapControls('Percent', 'Ratio');
    await enterValues({ Percent: '2' });

    expect(await profileKeystroke('Percent', '5')).toEqual(listExpectedRenders('percent', 'ratio'));
  });

  test('renders no field of 49 other areas', async () => {
    await openCalculator('Asphalt');
    await enterValues(LANE);
    await addAreasUpTo(50);
    await enterValues({ 'Length, area 50': '100', 'Width, area 50': '12' });

    expect(await profileKeystroke('Length, area 50', '0')).toEqual(listExpectedRenders('length50'));
    expectMainResult('290.00 tons');
  });

  test('renders nothing of a calculator lower in the stack', async () => {
    await openCalculator('Trench');
    await enterValues(TRENCH);
    await tapControls('Plan the haul');
    await enterValues(HAUL);

    expect(await profileKeystroke('Haul distance', '0')).toEqual(
      listExpectedRenders('haulDistance'),
    );
  });
});
