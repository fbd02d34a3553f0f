import { createRequiredContext } from '../../lib/createRequiredContext';
import type { Content } from './contentSchemas';

/** The value is null when the bundled content failed validation at launch. */
export const [ContentProvider, useContent] = createRequiredContext<Content | null>('Content');
