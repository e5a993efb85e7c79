import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Skeleton } from '../../../src/platform/android/Skeleton';

function renderSkeleton(isAnimated) {
  render(
    <Skeleton
      backgroundColor="#1C1C1E"
      highlightColor="#2C2C2E"
      isAnimated={isAnimated}
    >
      <View />
    </Skeleton>,
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 200, height: 20 } },
  });
}

beforeEach(() => jest.useFakeTimers());

test('the shimmer covers the bars, which requires the patch of the library', () => {
  renderSkeleton(true);

  const { style } = screen.UNSAFE_getByType(LinearGradient).props;
  expect(style).toMatchObject(StyleSheet.absoluteFill);
});

test('a skeleton that is not animated has no shimmer', () => {
  renderSkeleton(false);

  expect(screen.UNSAFE_queryByType(LinearGradient)).toBeNull();
});
