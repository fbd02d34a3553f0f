export { AnimalDrawing } from './AnimalDrawing';
export { AnimalPortrait } from './AnimalPortrait';
export { AnimalRow } from './AnimalRow';
export { AnimalTypeLabel } from './AnimalTypeLabel';
export { MessageView } from './MessageView';
