import type { Content } from '../features/content';
import { validateContent } from '../features/diagnosis';

/** Returns null when `readContent` throws or its files are invalid. The quiz is then disabled. */
export function loadContent(readContent: () => unknown): Content | null {
  try {
    return validateContent(readContent());
  } catch (error) {
    console.warn('The bundled content failed to load', error);
    return null;
  }
}
