import { expect, test } from '@jest/globals';

import { selectSuggestions } from '../../features/diagnosis/suggestions';
import { createContent, createSuggestionMaps } from './contentFactories';

/** Selects suggestions with cat as the main type and owl as the second. */
function selectCatOwlSuggestions(overrides?: Parameters<typeof createSuggestionMaps>[0]) {
  const content = createContent({ suggestions: createSuggestionMaps(overrides) });
  return selectSuggestions(content, 'cat', 'owl');
}

test('the top pick is the first of topIds', () => {
  const { top } = selectCatOwlSuggestions({ cat: { topIds: ['dog-top', 'beaver-top'] } });

  expect(top.qualification.id).toBe('dog-top');
});

test('the runner-up is the first of runnerUpIds that differs from the top pick', () => {
  const { runnerUp } = selectCatOwlSuggestions({
    cat: { runnerUpIds: ['cat-top', 'dog-top', 'beaver-top'] },
  });

  expect(runnerUp.qualification.id).toBe('dog-top');
});

test('the surprise comes from the second type', () => {
  const { surprise } = selectCatOwlSuggestions();

  expect(surprise).toMatchObject({ qualification: { id: 'owl-surprise' }, sourceTypeId: 'owl' });
});

test('the surprise skips the top pick and the runner-up', () => {
  const { surprise } = selectCatOwlSuggestions({
    owl: { surpriseIds: ['cat-top', 'cat-runner-up', 'dog-top'] },
  });

  expect(surprise.qualification.id).toBe('dog-top');
});

test('the surprise falls back to the main type when the second has no distinct entry', () => {
  const { surprise } = selectCatOwlSuggestions({
    owl: { surpriseIds: ['cat-top'] },
    cat: { surpriseIds: ['cat-runner-up', 'cat-surprise'] },
  });

  expect(surprise).toMatchObject({ qualification: { id: 'cat-surprise' }, sourceTypeId: 'cat' });
});

test('an id that is missing from the catalogue is skipped in every list', () => {
  const suggestions = selectCatOwlSuggestions({
    cat: { topIds: ['missing', 'cat-top'], runnerUpIds: ['missing', 'cat-runner-up'] },
    owl: { surpriseIds: ['missing', 'owl-surprise'] },
  });

  expect(suggestions).toMatchObject({
    top: { qualification: { id: 'cat-top' } },
    runnerUp: { qualification: { id: 'cat-runner-up' } },
    surprise: { qualification: { id: 'owl-surprise' } },
  });
});

test('the reason comes from the type that supplied the qualification', () => {
  const { surprise } = selectCatOwlSuggestions({
    cat: { reasons: { 'owl-surprise': 'Reason for cat' } },
    owl: { reasons: { 'owl-surprise': 'Reason for owl' } },
  });

  expect(surprise.reason).toBe('Reason for owl');
});

test('the reason falls back to suitsText', () => {
  expect(selectCatOwlSuggestions().top.reason).toBe('Suits text of cat-top');
});

test('throws when the lists cannot supply three distinct suggestions', () => {
  expect(() => selectCatOwlSuggestions({ cat: { runnerUpIds: ['cat-top'] } })).toThrow(
    'Fewer than 3 distinct suggestions for mainTypeId "cat", secondTypeId "owl"',
  );
});
