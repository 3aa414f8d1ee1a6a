import { readTypedTags, suggestTags, withTags } from './tags.ts';

test('commas of either width part tags', () => {
  expect(readTypedTags(' owls, 睡前，动物、,', [])).toEqual(['owls', '睡前', '动物']);
});

test('a typed tag takes the spelling that the family uses', () => {
  expect(readTypedTags('bedtime', ['Bedtime'])).toEqual(['Bedtime']);
});

test('a tag is not added again in another spelling', () => {
  expect(withTags(['Poésie'], ['poesie', 'Owls', 'OWLS'])).toEqual(['Poésie', 'Owls']);
});

test('a tag that the book has is not suggested', () => {
  expect(suggestTags(['Bedtime', 'Animals'], ['bedtime'], '')).toEqual(['Animals']);
});

test('typing narrows the suggestions', () => {
  expect(suggestTags(['Bedtime', 'Animals'], [], 'TIME')).toEqual(['Bedtime']);
});
