import { render, screen } from '@testing-library/react-native';

import { RecycledCell } from '@/components/ui/RecycledCell';

test('a late layout event skips the handler of the previous index', () => {
  const previousHandler = jest.fn();
  const currentHandler = jest.fn();
  render(<RecycledCell onLayout={previousHandler} />);
  const deliverLateEvent = screen.root.props.onLayout;
  screen.rerender(<RecycledCell onLayout={currentHandler} />);

  deliverLateEvent({});

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledTimes(1);
});
