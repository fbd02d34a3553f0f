import business from '../../content/qualifications/business.json';
import care from '../../content/qualifications/care.json';
import creative from '../../content/qualifications/creative.json';
import finance from '../../content/qualifications/finance.json';
import food from '../../content/qualifications/food.json';
import health from '../../content/qualifications/health.json';
import hobby from '../../content/qualifications/hobby.json';
import informationTechnology from '../../content/qualifications/IT.json';
import language from '../../content/qualifications/language.json';
import other from '../../content/qualifications/other.json';
import questions from '../../content/questions.json';
import subtypes from '../../content/subtypes.json';
import suggestions from '../../content/suggestions.json';
import types from '../../content/types.json';

/** Returns the bundled JSON files, not yet validated. */
export function readBundledContent() {
  return {
    types,
    subtypes,
    questions,
    suggestions,
    qualifications: [
      ...business,
      ...finance,
      ...care,
      ...health,
      ...food,
      ...creative,
      ...hobby,
      ...language,
      ...informationTechnology,
      ...other,
    ],
  };
}
