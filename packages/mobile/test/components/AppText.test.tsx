import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';

it('gives text that shrinks to fit no fixed line height on ios', () => {
  render(<AppText adjustsFontSizeToFit>Comfort</AppText>);

  const { style } = screen.getByText('Comfort').props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
