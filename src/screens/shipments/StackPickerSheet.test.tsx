import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildCompartment } from '@dev/testing/recordBuilders';
import { renderTeam } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

test('the compartment filter can be searched with the keyboard open', async () => {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  const compartments = Array.from({ length: 10 }, (_, index) =>
    buildCompartment({ code: `20${index}` }),
  );
  await renderTeam({ records: { compartments } });
  await pressControl(/^Shipments/);
  await pressControl('New shipment');
  await pressControl('Choose stacks');
  await pressControl(/^Compartment: /);
  await enterText('Search', '207');
  await pressControl(/^207/);

  expect(screen.getByLabelText('Compartment: 207')).toBeOnTheScreen();
});
