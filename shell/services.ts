import type { QuizServices } from '../features/quiz';
import type { SharingService } from '../features/sharing';

/** Everything that an entry point hands to `App`. */
export interface Services extends QuizServices {
  /** Returns the content files, which `App` validates once at launch. */
  readContent(): unknown;
  sharing: SharingService;
}
