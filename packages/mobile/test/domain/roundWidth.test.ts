import { roundWidthDownM } from '../../src/domain/roundWidth';

it('rounds down to a decimetre', () => {
  expect(roundWidthDownM(2.79)).toBe(2.7);
});

it('ignores floating-point error below a decimetre boundary', () => {
  expect(roundWidthDownM(2.3 - 2.2)).toBe(0.1);
});
