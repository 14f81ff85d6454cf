import { render, screen } from '@testing-library/react-native';
import { Pressable, Switch, TextInput, View } from 'react-native';

import { assertValidScreen } from './assertValidScreen';

it.each([
  ['a Pressable with no role', <Pressable aria-label="Save" />, 'no role'],
  ['a Pressable with no label', <Pressable role="button" />, 'no label'],
  ['a TextInput with no label', <TextInput />, 'no label'],
  ['a Switch with only aria-label', <Switch aria-label="Emails" />, 'no label'],
  ['a number in a View', <View>{0}</View>, 'text outside a Text'],
])('throws for %s', (_description, element, expectedMessage) => {
  render(element);

  expect(assertValidScreen).toThrow(expectedMessage);
  screen.unmount();
});
