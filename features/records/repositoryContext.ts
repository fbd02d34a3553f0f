import { createRequiredContext } from '../../lib/createRequiredContext';
import type { Repository } from './repository';

export const [RepositoryProvider, useRepository] = createRequiredContext<Repository>('Repository');
