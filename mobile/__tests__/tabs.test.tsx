import { screen } from '@testing-library/react-native';

import { deviceOf, launch, tap } from './support/launch';

// React Native's accessibilityPropsConversions.h has an iOS trait for "button", and none for "tab".
async function expectTab(name, selected, position) {
  const tab = await screen.findByRole('button', { name, selected });
  expect(tab).toHaveAccessibilityValue({ text: position });
}

test('VoiceOver can tell the tabs of both bars, and which is selected', async () => {
  launch(deviceOf(await standIn.town.customer()));
  await expectTab('Home', true, 'tab, 1 of 3');
  await tap('Directory');
  await expectTab('Home', false, 'tab, 1 of 3');
  await expectTab('Directory', true, 'tab, 2 of 3');
  await expectTab('Merchants', true, 'tab, 1 of 2');
  await expectTab('Accommodations', false, 'tab, 2 of 2');
});
