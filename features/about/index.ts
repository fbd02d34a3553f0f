export { AnimalsCard } from './AnimalsCard';
export { AppIdentity } from './AppIdentity';
export { LicenseList } from './LicenseList';
export { ParagraphsCard } from './ParagraphsCard';
export { PrivacyCard } from './PrivacyCard';
