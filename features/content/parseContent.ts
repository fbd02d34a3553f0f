import * as v from 'valibot';

import { getAnimalType, getDefaultSubtype, getSuggestionMap } from './contentQueries';
import { type Content, contentFilesSchema, TYPE_IDS } from './contentSchemas';

/** Validates the shape of `contentFiles` and the references between them. Throws when invalid. */
export function parseContent(contentFiles: unknown): Content {
  const parsed = v.safeParse(contentFilesSchema, contentFiles);
  if (!parsed.success) {
    throw new Error(`Content does not match its schema:\n${v.summarize(parsed.issues)}`);
  }
  const content = parsed.output;

  assertUniqueField('types', content.types, 'id');
  assertUniqueField('types', content.types, 'order');
  assertUniqueField('subtypes', content.subtypes, 'id');
  assertUniqueField('qualifications', content.qualifications, 'id');
  assertUniqueField('suggestions', content.suggestions, 'typeId');
  assertUniqueField('questions', content.questions, 'id');
  assertUniqueField('questions', content.questions, 'orderIndex');
  for (const question of content.questions) {
    assertUniqueField(`options of question "${question.id}"`, question.options, 'id');
  }
  for (const typeId of TYPE_IDS) {
    // Each getter throws when its record is missing.
    getAnimalType(content, typeId);
    getDefaultSubtype(content, typeId);
    getSuggestionMap(content, typeId);
  }
  return content;
}

function assertUniqueField<Item>(listName: string, items: Item[], field: keyof Item & string) {
  const seenValues = new Set<unknown>();
  for (const item of items) {
    if (seenValues.has(item[field])) {
      throw new Error(`Duplicate ${field} "${String(item[field])}" in ${listName}`);
    }
    seenValues.add(item[field]);
  }
}
