import { fireEvent, render, screen } from '@testing-library/react-native';

import { SheetPanel } from './SheetPanel';

function createPanel(onClose) {
  return (
    <SheetPanel title="Layers" onClose={() => onClose()}>
      {null}
    </SheetPanel>
  );
}

function touchHeader(eventName, pageY) {
  fireEvent(screen.getByText('Layers'), eventName, { nativeEvent: { pageY } });
}

test('dragging the header down closes the panel, also across a render', () => {
  const onClose = jest.fn();
  render(createPanel(onClose));
  touchHeader('responderGrant', 300);
  screen.rerender(createPanel(onClose));
  touchHeader('responderRelease', 400);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a short drag keeps the panel open', () => {
  const onClose = jest.fn();
  render(createPanel(onClose));
  touchHeader('responderGrant', 300);
  touchHeader('responderRelease', 330);

  expect(onClose).not.toHaveBeenCalled();
});
