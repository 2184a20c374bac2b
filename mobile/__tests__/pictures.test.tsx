import { CATEGORIES } from '@ospiva/contract';
import { act, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Path } from 'react-native-svg';

import { Avatar, BarChart, Cover } from '@/components/ui';

const shop = { name: 'Forno Aurora', category: 'grocery', logoUrl: null, coverUrl: null };
const drawing = () =>
  screen
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => props.d)
    .join('');
const initials = () => screen.queryByText('FA', { includeHiddenElements: true });

test('a business without a logo gets a picture of its own kind, and only a person gets initials', () => {
  const drawings = [...CATEGORIES, null].map((category) => {
    render(<Avatar {...shop} category={category} />);
    expect(initials()).toBeNull();
    return drawing();
  });
  expect(new Set(drawings).size).toBe(CATEGORIES.length + 1);

  render(<Avatar name="Franca Amato" />);
  expect(initials()).not.toBeNull();
});

test('a logo is fitted whole', () => {
  render(<Avatar {...shop} logoUrl="https://ospiva.example/logo" />);
  expect(screen.UNSAFE_getByType(Image).props.contentFit).toBe('contain');
});

test("a cover that cannot be loaded gives way to its category's picture", () => {
  render(<Cover business={{ ...shop, coverUrl: 'https://ospiva.example/cover' }} />);
  expect(drawing()).toBe('');
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  expect(drawing()).not.toBe('');
});

test('a chart reads out twelve months in order, with a missing one as zero', () => {
  const values = [
    { month: '2027-01', value: 14 },
    { month: '2026-02', value: 6 },
    { month: '2026-01', value: 99 },
  ];
  render(<BarChart title="Vouchers" values={values} through="2027-01" formatValue={String} />);
  const bars = screen.getAllByRole('img');
  expect(bars).toHaveLength(12);
  expect(bars[0]).toHaveAccessibleName('February 2026: 6');
  expect(bars[10]).toHaveAccessibleName('December 2026: 0');
  expect(bars[11]).toHaveAccessibleName('January 2027: 14');
});
