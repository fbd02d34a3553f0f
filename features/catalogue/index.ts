export { CatalogueList } from './CatalogueList';
export { ConditionBadges } from './ConditionBadges';
export { FactsLine } from './FactsLine';
export { QualificationDetail } from './QualificationDetail';
