import { act } from '@testing-library/react-native';
import { Gesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { measure } from 'react-native-reanimated';
import { DELETE_ACTION_WIDTH } from '@/screens/History/components/DeleteAction';
import { getHistoryRows } from './historyScreen';
import { reportAncestorLayout } from './systemEvents';

const PAN_TEST_ID = 'pan';
const ROW_WIDTH = 360;

const createPan = Gesture.Pan;
jest.spyOn(Gesture, 'Pan').mockImplementation(() => createPan().withTestId(PAN_TEST_ID));

/** Drags the row `distance` points to the left. It must be the only row, with no toast showing. */
export async function swipeOnlyRow(distance = 200) {
  const [row] = getHistoryRows();
  await reportAncestorLayout(row, { width: ROW_WIDTH, height: 80 });
  // ReanimatedSwipeable measures the end of the left actions, its own edge, then the right actions.
  for (const pageX of [0, 0, ROW_WIDTH - DELETE_ACTION_WIDTH]) {
    jest.mocked(measure).mockReturnValueOnce({ pageX });
  }
  await act(async () =>
    fireGestureHandler(getByGestureTestId(PAN_TEST_ID), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance / 2 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance, velocityX: 0 },
    ]),
  );
}
