export { ResultView } from './ResultView';
